import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import type {NotificationPermission} from '../../src/services/Reminders';
import {addTip} from '../../src/store/library/thunks';
import {palettes} from '../../src/theme/colors';
import {pickDateTime} from '../support/FakeDateTimePicker';
import {renderApp, type RenderAppOptions} from '../support/renderApp';

function renderSettings(
  options: Pick<RenderAppOptions<unknown>, 'plan' | 'isOnline'> = {},
) {
  return renderApp({
    ...options,
    initialRoute: 'Settings',
    seed: ({account}) => account.addTip({bookId: account.addBook().id}),
  });
}

describe('reminder time', () => {
  it('reschedules the reminder', async () => {
    const {user, services} = await renderSettings();

    await user.press(screen.getByRole('button', {name: 'Reminder time'}));
    await pickDateTime('21:00');

    await waitFor(() =>
      expect(services.reminders.scheduledReminder.getValue()?.time).toBe(
        '21:00',
      ),
    );
  });

  it('keeps the previous time when saving fails', async () => {
    const {user, api} = await renderSettings();
    api.isReachable = false;

    await user.press(screen.getByRole('button', {name: 'Reminder time'}));
    await pickDateTime('21:00');

    await screen.findByText("Can't reach the server");
    expect(screen.getByText('08:00')).toBeVisible();
  });

  it('is read-only while offline', async () => {
    await renderSettings({isOnline: false});

    expect(screen.getByText('08:00')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Reminder time'})).toBeNull();
  });

  it('is replaced by the push time for a Pro user', async () => {
    await renderSettings({plan: 'pro'});

    expect(await screen.findByText('07:00')).toBeVisible();
    expect(screen.queryByText('Reminder time')).toBeNull();
  });
});

describe('Notifications off', () => {
  function renderWithPermission(permission: NotificationPermission) {
    return renderApp({
      initialRoute: 'Settings',
      seed: ({services}) => services.reminders.permission.setValue(permission),
    });
  }

  it('opens the system settings after a denial', async () => {
    const {user, services} = await renderWithPermission('denied');
    const openSystemSettings = jest.spyOn(
      services.reminders,
      'openSystemSettings',
    );

    await user.press(screen.getByRole('button', {name: 'Open settings'}));

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('disappears when the app returns with the permission granted', async () => {
    const addAppStateListener = jest
      .mocked(AppState.addEventListener)
      .mockClear();
    const {services} = await renderWithPermission('denied');
    services.reminders.permission.setValue('granted');

    await act(async () =>
      addAppStateListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );

    expect(screen.queryByText('Notifications off')).toBeNull();
  });

  it('requests a permission that was never requested', async () => {
    const {user, services} = await renderWithPermission('undetermined');
    const requestPermission = jest.spyOn(
      services.reminders,
      'requestPermission',
    );

    await user.press(screen.getByRole('button', {name: 'Turn on'}));

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('sign-out', () => {
  async function requestSignOutWithPendingTip() {
    const app = await renderSettings({isOnline: false});
    await act(() =>
      app.store.dispatch(
        addTip({bookId: app.seeded.bookId, text: 'Pending tip'}),
      ),
    );
    await app.user.press(screen.getByRole('button', {name: 'Sign out'}));
    return app;
  }

  it('opens Sign-in at once when everything is synced', async () => {
    const {user} = await renderSettings();

    await user.press(screen.getByRole('button', {name: 'Sign out'}));

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
  });

  it('warns about a pending change', async () => {
    const {services} = await requestSignOutWithPendingTip();

    expect(screen.getByText('1 change isn’t saved yet')).toBeVisible();
    expect(services.tokenStore.tokens.getValue()).not.toBeNull();
  });

  it('proceeds when the warning is confirmed', async () => {
    const {user} = await requestSignOutWithPendingTip();

    await user.press(screen.getByRole('button', {name: 'Sign out anyway'}));

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
  });
});

it('applies the dark appearance', async () => {
  const {user} = await renderSettings();

  await user.press(screen.getByRole('button', {name: 'Appearance'}));
  await user.press(screen.getByRole('radio', {name: 'Dark'}));

  await waitFor(() =>
    expect(screen.getByText('Sign out')).toHaveStyle({
      color: palettes.dark.text,
    }),
  );
});

it.each([
  ['Import', 'Import'],
  ['Export', 'Export'],
  ['Sync', 'SyncStatus'],
  ['Delete account', 'DeleteAccount'],
])('navigates from the row "%s" to %s', async (rowName, expectedRoute) => {
  const {user, navigation} = await renderSettings();

  await user.press(screen.getByRole('button', {name: rowName}));

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});
