import {createTheme, ThemeProvider, type ThemeMode} from '@rneui/themed';
import {useMemo, type ReactNode} from 'react';
import {palettes} from './colors';

interface AppThemeProviderProps {
  mode: ThemeMode;
  children: ReactNode;
}

export function AppThemeProvider({
  mode,
  children,
}: AppThemeProviderProps): ReactNode {
  const theme = useMemo(() => {
    const palette = palettes[mode];
    // RNEUI uses `white` for surfaces, `black` for text and `grey4` for skeletons.
    const colors = {
      primary: palette.primary,
      background: palette.background,
      divider: palette.divider,
      error: palette.error,
      white: palette.card,
      black: palette.text,
      grey3: palette.textSecondary,
      grey4: palette.divider,
    };
    return createTheme({mode, lightColors: colors, darkColors: colors});
  }, [mode]);

  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
