import type {ReactNode} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';
import {BookDateField} from './BookDateField';
import type {BookFormValues} from './bookForm';
import {StatusDropdownField} from './StatusDropdownField';
import {StatusWheelField} from './StatusWheelField';

const StatusField =
  Platform.OS === 'ios' ? StatusWheelField : StatusDropdownField;

/** At the default text size. Fields that do not fit side by side wrap. */
const MIN_FIELD_WIDTH = 165;

interface BookProgressFieldsProps {
  control: Control<BookFormValues>;
}

/** The status, with the date that belongs to it. A start date stays visible once it is set. */
export function BookProgressFields({
  control,
}: BookProgressFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {field: statusField} = useController({control, name: 'status'});
  const startedOn = useWatch({control, name: 'startedOn'});
  const isFinished = statusField.value === 'read';
  const fieldStyle = [styles.field, {flexBasis: MIN_FIELD_WIDTH * fontScale}];

  return (
    <View style={styles.row}>
      <StatusField
        label={t('library.bookEditor.status')}
        value={statusField.value}
        onChange={statusField.onChange}
        containerStyle={fieldStyle}
      />
      {(!isFinished || startedOn !== null) && (
        <BookDateField
          control={control}
          name="startedOn"
          containerStyle={fieldStyle}
        />
      )}
      {isFinished && (
        <BookDateField
          control={control}
          name="finishedOn"
          containerStyle={fieldStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  field: {flexGrow: 1, flexShrink: 1},
});
