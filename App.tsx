import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppStartup } from './src/hooks/useAppStartup';
import { useIsSplashOver } from './src/hooks/useIsSplashOver';
import { ServicesContext } from './src/hooks/useServices';
import i18n from './src/i18n/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import SplashScreen from './src/screens/SplashScreen';
import { createAppServices } from './src/services/appServices';
import type { AppDependencies } from './src/services/dependencies';

interface AppProps {
  dependencies: AppDependencies;
}

export default function App({ dependencies }: AppProps): ReactNode {
  const services = useMemo(
    () => createAppServices(dependencies),
    [dependencies],
  );
  const isHydrated = useAppStartup(services);
  const isSplashOver = useIsSplashOver();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            {isHydrated && isSplashOver ? <AppNavigator /> : <SplashScreen />}
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
