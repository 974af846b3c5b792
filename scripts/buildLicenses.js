// Writes the licences that the About screen shows. Run it after a change of dependencies.
const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { collectLicenses } = require('./licenses/collectLicenses');

const ROOT_DIRECTORY = join(__dirname, '..');

const licenses = collectLicenses(ROOT_DIRECTORY);
writeFileSync(
  join(ROOT_DIRECTORY, 'src/screens/about/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
console.log(`${licenses.components.length} components, ${licenses.texts.length} licence texts`);
