import type { TextStyle } from 'react-native';

export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export type SpaceName = keyof typeof space;

export const radii = { tile: 8, control: 12, card: 16, sheet: 20, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 56 } as const;

/** Limits the system's text size for titles and for text in a fixed width, which would not fit at 200%. */
export const LIMITED_FONT_SCALE = 1.4;

export const typography = {
  pageTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  barTitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof typography;
