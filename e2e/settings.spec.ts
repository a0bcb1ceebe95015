import {
  expect,
  getScheduledReminder,
  openApp,
  openTab,
  pickTime,
  test,
} from './support';

test.beforeEach(async ({page, account}) => {
  await account.addBook({title: 'Quiet Habits', tips: ['Start small.']});
  await openApp(page, account);
  await openTab(page, 'Settings');
});

test('acceptance check 9: a reminder time of 21:00 schedules the daily notification at 21:00', async ({
  page,
}) => {
  await page.getByRole('button', {name: 'Reminder time'}).click();
  await pickTime(page, '21:00');

  await expect
    .poll(() => getScheduledReminder(page))
    .toMatchObject({time: '21:00'});
});

test('sign-out cancels the reminder', async ({page}) => {
  await expect.poll(() => getScheduledReminder(page)).not.toBeNull();

  await page.getByRole('button', {name: 'Sign out'}).click();

  await expect.poll(() => getScheduledReminder(page)).toBeNull();
});

test('an edited profile is stored on the server', async ({page, account}) => {
  await page.getByRole('button', {name: 'Edit profile'}).click();
  await page.getByRole('textbox', {name: 'Occupation'}).fill('Nurse');
  await page.getByRole('textbox', {name: 'Interests'}).fill('Chess, Cooking');

  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await page.getByText('Profile saved').waitFor();
  expect(await account.sendRequest('GET', '/me')).toMatchObject({
    occupation: 'Nurse',
    interests: ['Chess', 'Cooking'],
  });
});

test('a double tap on Discard closes the edited profile', async ({page}) => {
  await page.getByRole('button', {name: 'Edit profile'}).click();
  await page.getByRole('textbox', {name: 'Occupation'}).fill('Nurse');
  await page.getByRole('link', {name: 'back'}).click();

  await page.getByRole('button', {name: 'Discard'}).dblclick({delay: 20});

  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
});

test('a deleted account can no longer sign in', async ({page, account}) => {
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('button', {name: 'Delete my account'}).click();

  await page.getByRole('button', {name: 'Delete for good'}).click();

  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  await expect(account.issueTokens()).rejects.toThrow('invalid_credentials');
});
