import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ViewProps} from 'react-native';
import {DateField} from '../../components/DateField';
import {selectLocalDate} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookFormValues} from './bookForm';

interface BookDateFieldProps {
  control: Control<BookFormValues>;
  name: 'startedOn' | 'finishedOn';
  containerStyle?: ViewProps['style'];
}

export function BookDateField({
  control,
  name,
  containerStyle,
}: BookDateFieldProps): ReactNode {
  const {t} = useTranslation();
  const localDate = useAppSelector(selectLocalDate);
  // The error about the order of the dates belongs to `finishedOn`, whichever date changes.
  const {field, fieldState} = useController({
    control,
    name,
    rules: {deps: 'finishedOn'},
  });

  return (
    <DateField
      label={t(`library.bookEditor.${name}`)}
      hint={t('common.optional')}
      value={field.value}
      error={fieldState.error?.message}
      defaultDate={localDate}
      maximumDate={localDate}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
      containerStyle={containerStyle}
    />
  );
}
