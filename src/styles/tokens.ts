import { StyleSheet } from 'react-native';

export const colors = {
  backdropTop: '#170733',
  backdrop: '#0b0318',
  scrim: '#05010cc7',
  panel: '#1b0e31',
  field: '#110722',
  bar: '#130826',
  cardEdge: '#ffffff1a',
  fieldEdge: '#3a2a58',
  glass: '#ffffff12',
  glassEdge: '#ffffff24',
  text: '#f4edff',
  muted: '#b3a0d6',
  placeholder: '#9683ba',
  pink: '#ff4fa3',
  violet: '#c66bff',
  /** White fails contrast on the bright fills. */
  onBright: '#16042b',
  secondAction: '#2a1749',
  accent: '#2fe0f5',
  error: '#ff7d92',
  caution: '#ffc247',
  done: '#3df0a0',
} as const;

/** One of the six-digit colours above, at an opacity from 0 to 1. */
export const faded = (color: string, opacity: number) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const glow = (color: string, blur: number, drop = 0) => ({
  boxShadow: `0px ${drop}px ${blur}px ${faded(color, 0.32)}`,
});

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.extrabold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.extrabold, fontSize: 19, lineHeight: 24 },
  action: { fontFamily: fonts.extrabold, fontSize: 16, lineHeight: 21 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
});

export const space = { xs: 4, s: 8, m: 12, gutter: 16, l: 24 } as const;

export const radius = { field: 10, card: 16, dialog: 24, round: 999 } as const;

export const size = { target: 44, button: 52, column: 560 } as const;
