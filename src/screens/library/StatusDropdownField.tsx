import {Picker} from '@react-native-picker/picker';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Field} from '../../components/Field';
import {Icon} from '../../components/Icon';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import {BOOK_STATUSES, type StatusFieldProps} from './bookStatuses';

/**
 * The Android convention: a dropdown anchored to the field. The closed picker cannot be
 * themed, so a themed face covers it. Zero opacity would hide the picker from TalkBack.
 */
export function StatusDropdownField({
  value,
  onChange,
  ...fieldProps
}: StatusFieldProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Field {...fieldProps}>
      <View style={styles.container}>
        <Picker
          testID="status-picker"
          mode="dropdown"
          accessibilityLabel={fieldProps.label}
          selectedValue={value}
          onValueChange={status => onChange(status)}
          style={StyleSheet.absoluteFill}>
          {BOOK_STATUSES.map(status => (
            <Picker.Item
              key={status}
              value={status}
              label={t(`library.status.${status}`)}
              style={styles.item}
            />
          ))}
        </Picker>
        <View aria-hidden style={styles.face}>
          <AppText style={styles.text}>{t(`library.status.${value}`)}</AppText>
          <Icon name="menu-down" />
        </View>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, overflow: 'hidden', borderRadius: radii.input},
  item: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    backgroundColor: colors.card,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  text: {flex: 1},
}));
