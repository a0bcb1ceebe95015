import WheelPicker from '@react-native-community/datetimepicker';
import {createTheme, ThemeProvider} from '@rneui/themed';
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import '../../src/i18n';
import {DateTimeSheet} from '../../src/native/DateTimeSheet';

function renderSheet(mode, initialValue) {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <ThemeProvider theme={createTheme({mode: 'dark'})}>
      <DateTimeSheet
        mode={mode}
        title="Choose"
        initialValue={initialValue}
        {...handlers}
      />
    </ThemeProvider>,
  );
  return handlers;
}

function selectDate(date) {
  fireEvent(screen.UNSAFE_getByType(WheelPicker), 'valueChange', {}, date);
}

it.each([
  ['date', '1990-05-17', '2000-02-29'],
  ['time', '08:00', '21:05'],
])(
  'confirms the selected %s with Done',
  async (mode, initialValue, expectedValue) => {
    const {onConfirm} = renderSheet(mode, initialValue);
    selectDate(new Date('2000-02-29T21:05Z'));

    await userEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  },
);

it('discards the selection with Close', async () => {
  const {onConfirm, onCancel} = renderSheet('time', '08:00');
  selectDate(new Date('2000-01-01T21:05Z'));

  await userEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

it("follows the app's color mode rather than the system's", () => {
  renderSheet('time', '08:00');

  expect(screen.UNSAFE_getByType(WheelPicker).props.themeVariant).toBe('dark');
});
