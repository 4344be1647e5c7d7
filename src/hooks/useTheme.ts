import { createContext, use } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/theme/palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; palette: Palette } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, palette: PALETTES[colorScheme] };
}
