export { ACCENTS, getColors, getNameGradient, withAlpha } from './colors';
export { ThemeProvider, ThemeScope, useTheme } from './ThemeProvider';
export { FONTS, TYPE_STYLES } from './typography';
