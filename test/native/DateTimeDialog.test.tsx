import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {DateTimeDialog} from '../../src/native/DateTimeDialog';

jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function createDialog(props = {}) {
  return (
    <DateTimeDialog
      mode="date"
      title="Date of birth"
      initialValue="1990-05-17"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('opens on the initial date in a fixed timezone', () => {
  render(createDialog());

  expect(getDialogOptions()).toMatchObject({
    value: new Date('1990-05-17T12:00Z'),
    timeZoneName: 'GMT',
  });
});

it.each([
  ['date', '1990-05-17', '2000-02-29'],
  ['time', '08:00', '21:05'],
])('confirms the chosen %s', (mode, initialValue, expectedValue) => {
  const onConfirm = jest.fn();
  render(createDialog({mode, initialValue, onConfirm}));

  getDialogOptions().onValueChange({}, new Date('2000-02-29T21:05Z'));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

it('cancels when the dialog is dismissed', () => {
  const onCancel = jest.fn();
  render(createDialog({onCancel}));

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

it('does not reopen when its parent renders again', () => {
  render(createDialog());

  screen.rerender(createDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
