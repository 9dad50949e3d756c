import {DefaultTheme, type Theme} from '@react-navigation/native';

import {darkPalette} from '@/theme/palettes';
import {usePalette} from '@/theme/usePalette';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: palette === darkPalette,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette['accent-text'],
      background: palette.canvas,
      card: palette.surface,
      text: palette.foreground,
      border: palette.outline,
      notification: palette.accent,
    },
  };
}
