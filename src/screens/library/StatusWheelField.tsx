import {Picker} from '@react-native-picker/picker';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {PickerField} from '../../components/PickerField';
import {Sheet} from '../../components/Sheet';
import {createThemedStyles, fonts, spacing} from '../../theme';
import {BOOK_STATUSES, type StatusFieldProps} from './bookStatuses';

/** The iOS convention: a field that opens a wheel in a sheet. */
export function StatusWheelField({
  value,
  onChange,
  ...fieldProps
}: StatusFieldProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={t(`library.status.${value}`)}
        icon="unfold-more-horizontal"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        onClose={() => setIsSheetVisible(false)}>
        <Picker
          testID="status-picker"
          accessibilityLabel={fieldProps.label}
          selectedValue={value}
          onValueChange={status => onChange(status)}
          itemStyle={styles.item}>
          {BOOK_STATUSES.map(status => (
            <Picker.Item
              key={status}
              value={status}
              label={t(`library.status.${status}`)}
            />
          ))}
        </Picker>
        <Button
          label={t('common.done')}
          onPress={() => setIsSheetVisible(false)}
          style={styles.button}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {fontFamily: fonts.sans, color: colors.text},
  button: {marginHorizontal: spacing.lg},
}));
