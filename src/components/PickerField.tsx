import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Field, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  /** If set, a clear button replaces `icon` while the field has a value. */
  onClear?: () => void;
}

/** A field that shows a value and opens a picker when pressed. */
export function PickerField({
  valueText,
  placeholder = '',
  icon,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const {t} = useTranslation();
  const {label} = fieldProps;
  const text = valueText ?? placeholder;
  const isClearable = onClear !== undefined && valueText !== null;

  const handlePress = (): void => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={handlePress}
        style={[styles.button, !isClearable && styles.buttonWithIcon]}>
        <AppText
          color={valueText === null ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={styles.text}>
          {text}
        </AppText>
        {!isClearable && <Icon name={icon} size={22} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          label={t('common.clearField', {label})}
          onPress={onClear}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
  buttonWithIcon: {paddingRight: spacing.md},
  text: {flex: 1},
});
