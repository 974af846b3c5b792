import tinycolor from 'tinycolor2';

/** The selectable accents: fills that carry a white label. */
export const ACCENTS = {
  violet: '#7C3AED',
  blue: '#2563EB',
  teal: '#0F766E',
  green: '#15803D',
  orange: '#C2410C',
  pink: '#BE185D',
};

/** Each accent as a text colour, per scheme. */
const ACCENT_TEXT_COLORS = {
  dark: {
    violet: '#A78BFA',
    blue: '#6EAEFB',
    teal: '#2DD4BF',
    green: '#4ADE80',
    orange: '#FB923C',
    pink: '#F57FBD',
  },
  light: {
    violet: '#6D28D9',
    blue: '#1D4ED8',
    teal: '#115E59',
    green: '#166534',
    orange: '#9A3412',
    pink: '#9D174D',
  },
};

const SCHEME_COLORS = {
  dark: {
    background: '#0F0F23',
    surface: '#1A1A2E',
    raised: '#1E1E3F',
    border: '#2A2A4A',
    foreground: '#FFFFFF',
    muted: '#B0B0C3',
    success: '#34D399',
    warning: '#FBBF24',
    danger: '#F87171',
  },
  light: {
    background: '#FFFFFF',
    surface: '#F8FAFC',
    raised: '#F1F5F9',
    border: '#E2E8F0',
    foreground: '#1E293B',
    muted: '#475569',
    success: '#047857',
    warning: '#92400E',
    danger: '#B91C1C',
  },
};

/** Colours that are the same in both schemes. */
const FIXED_COLORS = {
  white: '#FFFFFF',
  ink: '#0F0F23',
  star: '#FBBF24',
  dangerFill: '#B91C1C',
};

/**
 * Returns every colour token. The accent names (`blue`, `teal`, ...) and `amber` are icon tints.
 * @param {'dark'|'light'} scheme
 * @param {keyof typeof ACCENTS} accentName
 */
export function getColors(scheme, accentName) {
  return {
    ...FIXED_COLORS,
    ...SCHEME_COLORS[scheme],
    ...ACCENT_TEXT_COLORS[scheme],
    amber: SCHEME_COLORS[scheme].warning,
    accent: ACCENTS[accentName],
    accentDeep: tinycolor.mix(ACCENTS[accentName], FIXED_COLORS.ink, 42).toHexString(),
    accentText: ACCENT_TEXT_COLORS[scheme][accentName],
  };
}

/** Returns `color` with the opacity `alpha` (0 to 1). */
export function withAlpha(color, alpha) {
  return tinycolor(color).setAlpha(alpha).toRgbString();
}

const NAME_GRADIENTS = [
  ['#7C3AED', '#3B1585'],
  ['#0F766E', '#12396B'],
  ['#BE185D', '#59123F'],
  ['#C2410C', '#7A1444'],
  ['#2563EB', '#29237C'],
  ['#15803D', '#0C4448'],
  ['#A21CAF', '#371B7A'],
  ['#0E7490', '#1B2559'],
];

/** Returns two gradient stops that depend only on `name`. White text holds 4.5:1 on both. */
export function getNameGradient(name) {
  let hash = 0;
  for (const character of name) hash = (hash * 31 + character.codePointAt(0)) % 65521;
  return NAME_GRADIENTS[hash % NAME_GRADIENTS.length];
}
