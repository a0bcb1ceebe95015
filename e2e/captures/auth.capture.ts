import dayjs from 'dayjs';
import {
  captureScreen,
  failRequests,
  openApp,
  setAirplaneMode,
  submitCredentials,
  submitOnboarding,
  suspendRequests,
  test,
} from '../support';

test('sign-in', async ({page, account}) => {
  await openApp(page);
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  await captureScreen(page, 'sign-in');

  const resumeRequests = await suspendRequests(page, '/auth/signin');
  await submitCredentials(page, 'Sign in', {
    email: account.email,
    password: 'wrong-password',
  });
  await captureScreen(page, 'sign-in-loading');

  await resumeRequests();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await setAirplaneMode(page, true);
  await submitCredentials(page, 'Sign in', account);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'sign-in-unreachable');

  await submitCredentials(page, 'Create account', {
    email: 'reader',
    password: 'short',
  });
  await captureScreen(page, 'sign-up-invalid');
});

test('expired session', async ({page, account}) => {
  await openApp(page, account);
  await page.getByRole('heading', {name: 'Add your first book'}).waitFor();
  await failRequests(page, '/', {status: 401, code: 'invalid_token'});
  await page.reload();
  await page.getByText('Please sign in again').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('password reset', async ({page, account}) => {
  await openApp(page);
  await page.getByRole('textbox', {name: 'E-mail'}).fill(account.email);
  await page.getByRole('button', {name: 'Forgot password?'}).click();
  await captureScreen(page, 'password-reset');

  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByRole('textbox', {name: 'Code'}).fill('000000');
  await page.getByRole('textbox', {name: 'New password'}).fill('new-password');
  await page.getByRole('button', {name: 'Save and sign in'}).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'password-reset-invalid-code');
});

test('onboarding', async ({page, createAccount}) => {
  await openApp(page, await createAccount({profile: null}));
  await page.getByText('A little about you').waitFor();
  await captureScreen(page, 'onboarding');

  await page.getByRole('textbox', {name: 'Occupation'}).fill('Design lead');
  await page
    .getByRole('textbox', {name: 'Interests'})
    .fill('Leadership, Sketching');
  await page.getByRole('button', {name: 'Add interest'}).click();
  await submitOnboarding(
    page,
    dayjs().subtract(8, 'year').format('YYYY-MM-DD'),
  );
  await captureScreen(page, 'onboarding-invalid');

  await page.getByRole('button', {name: 'Date of birth'}).click();
  await captureScreen(page, 'onboarding-date-picker');
});
