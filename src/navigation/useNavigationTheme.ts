import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {fonts, useColorMode, useColors} from '../theme';

// Each weight is a font family of its own, so `fontWeight` must not select another face.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: {fontFamily: fonts.sans, fontWeight: 'normal'},
  medium: {fontFamily: fonts.sansMedium, fontWeight: 'normal'},
  bold: {fontFamily: fonts.sansSemiBold, fontWeight: 'normal'},
  heavy: {fontFamily: fonts.sansSemiBold, fontWeight: 'normal'},
};

export function useNavigationTheme(): Theme {
  const colorMode = useColorMode();
  const colors = useColors();

  return useMemo(
    () => ({
      dark: colorMode === 'dark',
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [colorMode, colors],
  );
}
