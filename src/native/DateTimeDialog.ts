import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {uses24HourClock} from 'react-native-localize';
import type {DateTimePickerProps} from '../services/DateTimePicker';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
} from './pickerValues';

/** Android's picker: the system's calendar or clock dialog. */
export function DateTimeDialog({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(initialValue, mode),
      maximumDate: maximumDate
        ? parsePickerValue(maximumDate, 'date')
        : undefined,
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) =>
        handleConfirm(formatPickerValue(date, mode)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialValue, maximumDate]);

  return null;
}
