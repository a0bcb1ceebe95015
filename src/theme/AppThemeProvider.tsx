import {
  createTheme,
  ThemeProvider,
  type CreateThemeOptions,
  type ThemeMode,
} from '@rneui/themed';
import {useEffect, type ReactNode} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import {useAppSelector} from '../store/hooks';
import {selectAppearance} from '../store/preferences/selectors';
import {palettes} from './colors';

function createModeTheme(mode: ThemeMode): CreateThemeOptions {
  const palette = palettes[mode];
  // RNEUI uses `white` for surfaces, `black` for text and `grey4` for skeletons.
  const colors = {
    primary: palette.primary,
    background: palette.background,
    divider: palette.divider,
    error: palette.error,
    white: palette.card,
    black: palette.text,
    grey4: palette.divider,
  };
  return createTheme({mode, lightColors: colors, darkColors: colors});
}

const THEMES = {light: createModeTheme('light'), dark: createModeTheme('dark')};

interface AppThemeProviderProps {
  children: ReactNode;
}

export function AppThemeProvider({children}: AppThemeProviderProps): ReactNode {
  const appearance = useAppSelector(selectAppearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;

  // System pickers and sheets follow the app's native color scheme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return <ThemeProvider theme={THEMES[mode]}>{children}</ThemeProvider>;
}
