import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Colors;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  dark: { colorScheme: 'dark', colors: darkColors },
  light: { colorScheme: 'light', colors: lightColors },
};

export const ThemeContext = createContext(THEMES.dark);

interface ThemeProviderProps {
  preference: Theme['colorScheme'] | 'auto';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[preference === 'auto' ? systemScheme : preference];
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
