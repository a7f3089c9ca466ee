import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import AdHost from '../components/ads/AdHost';
import ToastHost from '../components/base/ToastHost';
import { usePushNavigation } from '../hooks/usePushNavigation';
import { useReviewPrompt } from '../hooks/useReviewPrompt';
import AlertOptionsScreen from '../screens/AlertOptionsScreen';
import DetailScreen from '../screens/DetailScreen';
import HistoryScreen from '../screens/HistoryScreen';
import InformationScreen from '../screens/InformationScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import { useSettingsStore } from '../stores/settingsStore';
import { useTheme } from '../theme/useTheme';
import { containerRef } from './containerRef';
import TabNavigator from './TabNavigator';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Everything after the splash: the screens, and the overlays above them. */
export default function AppNavigator(): ReactNode {
  const { isDark } = useTheme();
  const onboardingDone = useSettingsStore(state => state.onboardingDone);
  const [isReady, setIsReady] = useState(false);
  usePushNavigation(isReady && onboardingDone);
  useReviewPrompt();

  return (
    <NavigationContainer
      ref={containerRef}
      theme={isDark ? DarkTheme : DefaultTheme}
      onReady={() => setIsReady(true)}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="AlertOptions" component={AlertOptionsScreen} />
            <Stack.Screen name="Information" component={InformationScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <ToastHost />
      <AdHost />
    </NavigationContainer>
  );
}
