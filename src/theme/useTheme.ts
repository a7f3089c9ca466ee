import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './colors';

/** Fixes the theme of a subtree whose background ignores the system setting. */
export const ThemeOverrideContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return useContext(ThemeOverrideContext) ?? systemTheme;
}
