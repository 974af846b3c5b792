import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import tinycolor from 'tinycolor2';

import { getColors } from './colors';

const ThemeContext = createContext(null);

/**
 * Returns the active theme. `resolveColor` accepts a token name or a CSS colour.
 * @returns {{ scheme: 'dark'|'light', accentName: string, colors: Record<string, string>, resolveColor: (color: string) => string }}
 */
export function useTheme() {
  return useContext(ThemeContext);
}

function createTheme(scheme, accentName) {
  const colors = getColors(scheme, accentName);
  const variables = Object.entries(colors).map(([name, color]) => {
    const { r, g, b } = tinycolor(color).toRgb();
    return [`--color-${name.replace(/[A-Z]/, '-$&').toLowerCase()}`, `${r} ${g} ${b}`];
  });
  return {
    scheme,
    accentName,
    colors,
    resolveColor: (color) => colors[color] ?? color,
    variables: vars(Object.fromEntries(variables)),
  };
}

/**
 * A View that themes its descendants. `scheme` and `accentName` default to the inherited ones.
 * @param {{ scheme?: 'dark'|'light', accentName?: string } & import('react-native').ViewProps} props
 */
export function ThemeScope({ scheme, accentName, style, ...viewProps }) {
  const parentTheme = useTheme();
  const activeScheme = scheme ?? parentTheme.scheme;
  const activeAccentName = accentName ?? parentTheme.accentName;
  const theme = useMemo(() => createTheme(activeScheme, activeAccentName), [activeScheme, activeAccentName]);
  return (
    <ThemeContext value={theme}>
      <View style={[theme.variables, style]} {...viewProps} />
    </ThemeContext>
  );
}

/**
 * The root of the theme.
 * @param {{ preference: 'system'|'dark'|'light', accentName: string, children: import('react').ReactNode }} props
 */
export function ThemeProvider({ preference, accentName, children }) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ThemeScope
      scheme={preference === 'system' ? systemScheme : preference}
      accentName={accentName}
      className="flex-1 bg-background"
    >
      {children}
    </ThemeScope>
  );
}
