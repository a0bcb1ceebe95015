/**
 * A picker that is open while it is mounted. Values are wall-clock strings:
 * `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
