import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUniwind } from 'uniwind';

import { useThemeColor } from '@/ui/theme/useThemeColor';

/** The navigator draws only the background behind a transition; every header and bar is the app's own. */
export function useNavigationTheme(): Theme {
  const baseTheme = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const background = useThemeColor('background');
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}
