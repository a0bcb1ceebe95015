import {expect, type Page} from '@playwright/test';
import {pickDate} from './device';
import type {TestAccount} from './TestAccount';

export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  {email, password}: {email: string; password: string},
) {
  await page.getByRole('tab', {name: action}).click();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await page.getByRole('button', {name: action}).click();
}

export async function submitOnboarding(page: Page, dateOfBirth: string) {
  await page.getByRole('textbox', {name: 'Name'}).fill('Reader');
  await page.getByRole('button', {name: 'Date of birth'}).click();
  await pickDate(page, dateOfBirth);
  await page.getByRole('button', {name: 'Save and continue'}).click();
}

export async function waitForMailedCode(account: TestAccount): Promise<string> {
  const listMails = () =>
    account.sendRequest('GET', `/dev/mail?recipient=${account.email}`);
  await expect.poll(listMails).not.toEqual([]);
  const [latestMail] = await listMails();
  return latestMail.code;
}
