import { join } from 'node:path';
import { collectLicenses } from '../../scripts/licenses/collectLicenses';
import licenses from '../../src/screens/about/licenses.json';

it('matches the installed packages; if not, run `npm run build:licenses`', () => {
  expect(licenses).toEqual(collectLicenses(join(__dirname, '../..')));
});

it('has libVLC as its only copyleft component', () => {
  const copyleftComponents = licenses.components.filter(({ license }) => /GPL|MPL/.test(license));
  expect(copyleftComponents.map(({ name }) => name)).toEqual(['libVLC']);
});
