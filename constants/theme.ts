export const colors = {
  green: '#256B3A',
  /** Too light to carry text. */
  decoration: '#53B175',
  tint: '#EAF5EA',
  ink: '#1A1A18',
  secondary: '#5F5E5A',
  hint: '#6B6A65',
  quiet: '#F8F9FA',
  hairline: '#E8E5DC',
  fieldEdge: '#8A8882',
  caution: '#854F0B',
  cautionTint: '#FAEEDA',
  danger: '#B42318',
  dangerTint: '#FCEBEB',
  neutralTint: '#F1F0EC',
  white: '#FFFFFF',
  scrim: 'rgba(26, 26, 24, 0.55)',
} as const;

export type ColorName = keyof typeof colors;

export const bannerGradient = ['#143D28', '#2A7443'] as const;

export const welcomeGradient = ['#D3EBDA', '#F1F8F1', '#E0F0E4'] as const;

export const tones = {
  good: { color: 'green', fill: colors.tint },
  caution: { color: 'caution', fill: colors.cautionTint },
  danger: { color: 'danger', fill: colors.dangerTint },
  neutral: { color: 'secondary', fill: colors.neutralTint },
} as const satisfies Record<string, { color: ColorName; fill: string }>;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;
export type Space = keyof typeof space;

export const radius = { tag: 6, small: 10, card: 14, sheet: 20, full: 999 } as const;

export const size = { touch: 44, button: 52, menuRow: 57, tabBar: 64, column: 640 } as const;

export const cardShadow = '0 2px 8px rgba(0, 0, 0, 0.05)';

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fonts.bold },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: fonts.semibold },
  strong: { fontSize: 15, lineHeight: 20, fontFamily: fonts.semibold },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fonts.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  tiny: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
  label: { fontSize: 11, lineHeight: 16, fontFamily: fonts.semibold },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontFamily: fonts.semibold,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

/** With no line height, which would push a single line off centre on iOS. */
export const inputText = {
  fontSize: typeScale.body.fontSize,
  fontFamily: fonts.regular,
  color: colors.ink,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;
