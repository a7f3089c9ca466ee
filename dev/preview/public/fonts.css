@font-face {
  font-family: Inter-Medium;
  src: url('/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: Inter-Black;
  src: url('/assets/fonts/Inter-Black.ttf');
}

@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('/assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/icons/MaterialDesignIcons.ttf');
}
