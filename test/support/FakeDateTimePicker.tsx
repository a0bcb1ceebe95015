import {screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {Pressable, TextInput, View} from 'react-native';
import type {DateTimePickerProps} from '../../src/services/DateTimePicker';

export function FakeDateTimePicker({
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);

  return (
    <View>
      <TextInput
        aria-label="Picker value"
        value={value}
        onChangeText={setValue}
      />
      <Pressable
        role="button"
        aria-label="Confirm picker"
        onPress={() => onConfirm(value)}
      />
      <Pressable role="button" aria-label="Cancel picker" onPress={onCancel} />
    </View>
  );
}

/** Confirms `value` (`YYYY-MM-DD` or `HH:mm`) in the open picker. */
export async function pickDateTime(value: string) {
  await userEvent.paste(await screen.findByLabelText('Picker value'), value);
  await userEvent.press(screen.getByRole('button', {name: 'Confirm picker'}));
}
