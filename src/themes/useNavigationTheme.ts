import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './ThemeProvider';

/** The active palette in React Navigation's shape, for the surfaces behind screen transitions. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.track,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}
