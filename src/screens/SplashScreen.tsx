import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../components/base/AppText';
import Logo from '../components/base/Logo';
import Radar from '../components/splash/Radar';
import { darkTheme } from '../theme/colors';
import { ThemeOverrideContext } from '../theme/useTheme';

const MAX_RADAR_SIZE = 330;

export default function SplashScreen(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <ThemeOverrideContext value={darkTheme}>
      <View testID="splash" style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <Radar size={Math.min(width * 0.85, MAX_RADAR_SIZE)} />
        <View style={styles.brand}>
          <Logo size={52} />
          <View>
            <AppText variant="headline" allowFontScaling={false}>
              {t('app.name')}
            </AppText>
            <AppText variant="capitals" color="accent" allowFontScaling={false}>
              {t('app.tagline')}
            </AppText>
          </View>
        </View>
      </View>
    </ThemeOverrideContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 56,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
