import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-colors';
import type { Preferences } from '@/services/preferences-store';

interface AppThemeProps {
  appearance: Preferences['appearance'];
  children: ReactNode;
}

export function AppTheme({ appearance, children }: Readonly<AppThemeProps>): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = THEME_COLORS[scheme];
  return (
    <ColorSchemeContext value={scheme}>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
