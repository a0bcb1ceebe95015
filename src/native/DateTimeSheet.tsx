import WheelPicker from '@react-native-community/datetimepicker';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {useActionAfterClose} from '../hooks/useActionAfterClose';
import type {DateTimePickerProps} from '../services/DateTimePicker';
import {spacing, useColorMode} from '../theme';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
} from './pickerValues';

/** iOS's picker: wheels in a sheet, confirmed with Done. */
export function DateTimeSheet({
  mode,
  title,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const {t} = useTranslation();
  const colorMode = useColorMode();
  const [value, setValue] = useState(initialValue);
  const [isVisible, setIsVisible] = useState(true);
  const {closeThenRun, handleClosed} = useActionAfterClose(() =>
    setIsVisible(false),
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={() => closeThenRun(onCancel)}
      onClosed={handleClosed}>
      <View style={styles.content}>
        <WheelPicker
          mode={mode}
          display="spinner"
          themeVariant={colorMode}
          timeZoneName={PICKER_TIME_ZONE}
          value={parsePickerValue(value, mode)}
          maximumDate={
            maximumDate ? parsePickerValue(maximumDate, 'date') : undefined
          }
          onValueChange={(_event, date) =>
            setValue(formatPickerValue(date, mode))
          }
          style={styles.wheels}
        />
        <Button
          label={t('common.done')}
          onPress={() => closeThenRun(() => onConfirm(value))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  wheels: {alignSelf: 'center'},
});
