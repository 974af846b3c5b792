const COLOR_NAMES = [
  'background',
  'surface',
  'raised',
  'border',
  'foreground',
  'muted',
  'accent',
  'accent-text',
  'success',
  'warning',
  'danger',
];

module.exports = {
  content: { relative: true, files: ['./src/**/*.jsx', './dev/!(node_modules|public)/**/*.jsx'] },
  presets: [require('nativewind/preset')],
  // The scheme is a setting that src/theme applies, not a media query.
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeScope defines the variables from src/theme/colors.js.
      colors: Object.fromEntries(
        COLOR_NAMES.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
      borderRadius: { artwork: '12px', card: '16px', sheet: '20px' },
    },
  },
};
