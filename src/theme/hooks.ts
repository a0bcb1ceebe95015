import {useTheme} from '@rneui/themed';
import {StyleSheet, type TextStyle, type ViewStyle} from 'react-native';
import {palettes, type Colors} from './colors';

export function useColorMode(): keyof typeof palettes {
  return useTheme().theme.mode;
}

export function useColors(): Colors {
  return palettes[useColorMode()];
}

/**
 * Returns a hook for the style sheet of the active color mode. Both sheets are
 * built once, whereas RNEUI's `makeStyles` builds one per component instance.
 */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle>,
>(getStyles: (colors: Colors) => Styles): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(getStyles(palettes.light)),
    dark: StyleSheet.create(getStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useColorMode()];
  };
}
