import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { ColorSchemeContext } from '@/hooks/useTheme';
import { usePreferencesStore } from '@/stores/preferences.store';
import { PALETTES } from '@/theme/palette';

const CSS_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactNode {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  // Makes native views, such as the keyboard and the share sheet, follow the preference.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={CSS_VARIABLES[colorScheme]}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </View>
    </ColorSchemeContext>
  );
}
