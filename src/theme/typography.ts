import { StyleSheet, type TextStyle } from 'react-native';

/** PostScript names, so that one `fontFamily` works on iOS and Android. */
export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  black: 'Inter-Black',
  mono: 'JetBrainsMono-Medium',
};

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = StyleSheet.create({
  display: createTextStyle(fonts.black, 34, 39, -1),
  headline: createTextStyle(fonts.black, 28, 33, -0.7),
  screenTitle: createTextStyle(fonts.black, 22, 28, -0.3),
  header: createTextStyle(fonts.black, 18, 23, -0.2),
  cardTitle: createTextStyle(fonts.extraBold, 17, 22, -0.2),
  button: createTextStyle(fonts.black, 16, 21),
  lead: createTextStyle(fonts.semiBold, 16, 22),
  rowTitle: createTextStyle(fonts.extraBold, 15, 20),
  paragraph: createTextStyle(fonts.medium, 15, 23),
  body: createTextStyle(fonts.medium, 14, 20),
  bodyStrong: createTextStyle(fonts.bold, 14, 20),
  label: createTextStyle(fonts.bold, 13, 18),
  caption: createTextStyle(fonts.medium, 12, 17),
  captionStrong: createTextStyle(fonts.extraBold, 12, 17),
  capitals: {
    ...createTextStyle(fonts.black, 11, 15, 0.8),
    textTransform: 'uppercase',
  },
  badge: {
    ...createTextStyle(fonts.black, 11, 15, 0.2),
    textTransform: 'uppercase',
  },
  tabLabel: createTextStyle(fonts.bold, 12, 16),
  tabBadge: createTextStyle(fonts.black, 10, 16),
  code: createTextStyle(fonts.mono, 13, 20),
});

export type TextVariant = keyof typeof typography;
