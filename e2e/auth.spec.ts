import dayjs from 'dayjs';
import {
  createUniqueEmail,
  expect,
  openApp,
  setAirplaneMode,
  submitCredentials,
  submitOnboarding,
  test,
  waitForMailedCode,
} from './support';

const EMPTY_TODAY_HEADING = {name: 'Add your first book'};

test('a new user signs up, completes onboarding and reaches Today', async ({
  page,
}) => {
  await openApp(page);

  await submitCredentials(page, 'Create account', {
    email: createUniqueEmail(),
    password: 'long-password',
  });
  await submitOnboarding(page, '1990-04-12');

  await expect(page.getByRole('heading', EMPTY_TODAY_HEADING)).toBeVisible();
});

test('a session survives a restart', async ({page, account}) => {
  await openApp(page);
  await submitCredentials(page, 'Sign in', account);
  await page.getByRole('heading', EMPTY_TODAY_HEADING).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', EMPTY_TODAY_HEADING)).toBeVisible();
});

test('Retry signs in once the server is reachable', async ({page, account}) => {
  await openApp(page);
  await setAirplaneMode(page, true);
  await submitCredentials(page, 'Sign in', account);
  await page.getByText("Can't reach the server").waitFor();
  await setAirplaneMode(page, false);

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByRole('heading', EMPTY_TODAY_HEADING)).toBeVisible();
});

test('a mailed code replaces the password', async ({page, account}) => {
  await openApp(page);
  await page.getByRole('textbox', {name: 'E-mail'}).fill(account.email);
  await page.getByRole('button', {name: 'Forgot password?'}).click();
  await page.getByRole('button', {name: 'Send code'}).click();

  await page
    .getByRole('textbox', {name: 'Code'})
    .fill(await waitForMailedCode(account));
  await page.getByRole('textbox', {name: 'New password'}).fill('new-password');
  await page.getByRole('button', {name: 'Save and sign in'}).click();

  await expect(page.getByRole('heading', EMPTY_TODAY_HEADING)).toBeVisible();
  await expect(account.issueTokens()).rejects.toThrow('invalid_credentials');
});

test('acceptance check 12: a date of birth less than 13 years ago is refused and nothing is saved', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({profile: null});
  await openApp(page, account);

  await submitOnboarding(
    page,
    dayjs().subtract(12, 'year').format('YYYY-MM-DD'),
  );

  await expect(page.getByRole('alert')).toHaveText(
    'You need to be at least 13 to use Dawnleaf.',
  );
  expect(await account.sendRequest('GET', '/me')).toMatchObject({
    name: null,
    dateOfBirth: null,
  });
});
