import { render, screen } from 'nativewind/test';
import { View } from 'react-native';

import tailwindConfig from '../../tailwind.config';
import { ThemeProvider, ThemeScope } from './ThemeProvider';

// nativewind/test requires this Tailwind plugin, which the app does not use.
jest.mock('@tailwindcss/container-queries', () => () => {}, { virtual: true });

// The browser resolves classes with CSS. These tests run NativeWind's compiler and phone runtime instead.
const renderThemed = (children) =>
  render(
    <ThemeProvider preference="light" accentName="teal">
      {children}
    </ThemeProvider>,
    { config: { theme: tailwindConfig.theme, safelist: ['bg-surface', 'bg-accent-text/25'] } },
  );

it('resolves a colour class to the token of the scheme', async () => {
  await renderThemed(<View testID="subject" className="bg-surface" />);
  expect(screen.getByTestId('subject')).toHaveStyle({ backgroundColor: 'rgba(248, 250, 252, 1)' });
});

it('resolves a translucent class to the chosen accent', async () => {
  await renderThemed(<View testID="subject" className="bg-accent-text/25" />);
  expect(screen.getByTestId('subject')).toHaveStyle({ backgroundColor: 'rgba(17, 94, 89, 0.25)' });
});

it('resolves classes inside a ThemeScope to its scheme', async () => {
  await renderThemed(
    <ThemeScope scheme="dark">
      <View testID="subject" className="bg-surface" />
    </ThemeScope>,
  );
  expect(screen.getByTestId('subject')).toHaveStyle({ backgroundColor: 'rgba(26, 26, 46, 1)' });
});
