export const layout = {
  screenPadding: 16,
  cardPadding: 14,
  cardGap: 10,
  sectionGap: 22,
  stripeWidth: 4,
  radius: 4,
  radiusLarge: 8,
  buttonHeight: 56,
  fieldHeight: 48,
  mapHeight: 182,
  touchTarget: 44,
  pressedOpacity: 0.7,
  /** The font scale limit in bars, chips and toasts, which do not scroll. */
  compactFontScale: 1.3,
  /** The font scale limit of large type, so that long Dutch words still fit. */
  headlineFontScale: 1.5,
};
