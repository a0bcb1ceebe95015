import {
  captureScreen,
  failRequests,
  openApp,
  openTab,
  setAirplaneMode,
  test,
} from '../support';

const BOOK = {
  title: 'Quiet Habits',
  tips: ['Start small.', 'Never miss twice.'],
};

const LONG_PROFILE = {
  name: 'A reader with a remarkably long name that needs more than two lines on a small phone',
  occupation: 'Head of research and development at a regional hospital',
  interests: [
    'Leadership',
    '読書と俳句',
    'الفلسفة',
    'Running 🏃',
    'Long-distance open-water swimming',
    'Money',
    'Chess',
    'Parenting',
    'Woodworking',
    'History',
  ],
};

test('settings of a free user', async ({page, account}) => {
  await account.addBook(BOOK);
  await openApp(page, account);
  await page.getByText('Start small.').waitFor();
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await page.getByRole('button', {name: 'Reminder time'}).click();
  await captureScreen(page, 'settings-time-picker');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await page.getByRole('button', {name: 'Appearance'}).click();
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', {name: 'System'}).click();

  await captureScreen(page, 'settings-end', {
    scrollTo: page.getByText(/^Dawnleaf \d/),
  });
});

test('settings of a Pro user with notifications off', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({plan: 'pro', profile: LONG_PROFILE});
  await openApp(page, account, {notificationPermission: 'denied'});
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-notifications-off', {
    scrollTo: page.getByText('Notifications off'),
  });

  await page.getByRole('button', {name: 'Open settings'}).click();
  await captureScreen(page, 'settings-push', {
    scrollTo: page.getByText('07:00'),
  });

  await page.getByRole('button', {name: 'Edit profile'}).click();
  await captureScreen(page, 'profile-long-values');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'profile-offline');
});

test('sign-out with a pending change', async ({page, account}) => {
  await account.addBook(BOOK);
  await openApp(page, account);
  await page.getByText('Start small.').waitFor();
  await setAirplaneMode(page, true);
  await page
    .getByLabel(/favourite/i)
    .first()
    .click();
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-offline');

  await page.getByRole('button', {name: 'Sign out'}).click();
  await captureScreen(page, 'settings-sign-out-warning');
});

test('account deletion', async ({page, account}) => {
  await account.addBook(BOOK);
  await openApp(page, account);
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Delete account'}).click();
  await captureScreen(page, 'delete-account');

  await page.getByRole('button', {name: 'Delete my account'}).click();
  await captureScreen(page, 'delete-account-confirmation');

  await failRequests(page, '/account');
  await page.getByRole('button', {name: 'Delete for good'}).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'delete-account-error');
});

test('render error', async ({page, account}) => {
  await openApp(page, account);
  await page.getByText('Add your first book').waitFor();
  await page.evaluate(() => {
    const {crashReporter, device} = window.previewServices;
    crashReporter.reportError = () => {};
    device.uses24HourClock = () => {
      throw new Error('uses24HourClock failed');
    };
  });

  await openTab(page, 'Settings');

  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});
