import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../services/ServicesContext';
import {formatIsoDate, type DateStyle} from '../utils/dateFormats';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';

/** All dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  /** The picker opens on this date while `value` is null. */
  defaultDate: string;
  maximumDate?: string;
  dateStyle?: DateStyle;
  onChange: (date: string) => void;
  onClear?: () => void;
}

export function DateField({
  value,
  defaultDate,
  maximumDate,
  dateStyle,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleConfirm = (date: string): void => {
    setIsPickerOpen(false);
    onChange(date);
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value === null ? null : formatIsoDate(value, dateStyle)}
        placeholder={t('common.chooseDate')}
        icon="calendar-blank-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          initialValue={value ?? defaultDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
