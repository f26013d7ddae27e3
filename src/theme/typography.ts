import type { TextStyle } from 'react-native';

/** Embedded with all its weights by the expo-font plugin, so `fontWeight` selects the file. */
export const FONT_FAMILY = 'Barlow';

export const MAX_FONT_SCALE = { text: 1.5, largeNumber: 1.2 } as const;

export const typography = {
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  bodyMedium: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  button: { fontSize: 18, lineHeight: 22, fontWeight: '700' },
  menuItem: { fontSize: 18, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 20, lineHeight: 25, fontWeight: '600' },
  header: { fontSize: 22, lineHeight: 27, fontWeight: '700' },
  subtitle: { fontSize: 25, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  banner: { fontSize: 34, lineHeight: 39, fontWeight: '700' },
  numberSmall: { fontSize: 21, lineHeight: 26, fontWeight: '600' },
  number: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  countSmall: { fontSize: 52, lineHeight: 56, fontWeight: '600', letterSpacing: -1 },
  count: { fontSize: 104, lineHeight: 112, fontWeight: '600', letterSpacing: -3 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const LARGE_NUMBER_VARIANTS: TextVariant[] = ['numberSmall', 'number', 'countSmall', 'count'];

export function getMaxFontScale(variant: TextVariant): number {
  return LARGE_NUMBER_VARIANTS.includes(variant) ? MAX_FONT_SCALE.largeNumber : MAX_FONT_SCALE.text;
}
