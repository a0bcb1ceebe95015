import type {DateTimePickerProps} from '../services/DateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

/** The pickers run in a fixed timezone, so DST and travel cannot shift a wall-clock value. */
export const PICKER_TIME_ZONE = 'GMT';

export function parsePickerValue(value: string, mode: PickerMode): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

export function formatPickerValue(date: Date, mode: PickerMode): string {
  const [isoDate, isoTime] = date.toISOString().split('T');
  return mode === 'date' ? isoDate : isoTime.slice(0, 'HH:mm'.length);
}
