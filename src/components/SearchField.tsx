import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type ViewProps} from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useColorMode,
  useColors,
} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** Accessible name and placeholder. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  onFocus?: () => void;
  style?: ViewProps['style'];
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
  style,
}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const colorMode = useColorMode();
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={colorMode}
        maxFontSizeMultiplier={1.5}
        onFocus={onFocus}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('library.search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
