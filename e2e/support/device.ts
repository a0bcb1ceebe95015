import {expect, type Page} from '@playwright/test';
import dayjs from 'dayjs';
import type {NotificationPermission} from '../../src/services/Reminders';
import type {TestAccount} from './TestAccount';

interface LaunchOptions {
  /** The link that launches the app. */
  initialUrl?: string;
  notificationPermission?: NotificationPermission;
}

/** Launches a freshly installed app, signed in as `account` if one is given. */
export async function openApp(
  page: Page,
  account?: TestAccount,
  {
    initialUrl,
    notificationPermission = account ? 'granted' : 'undetermined',
  }: LaunchOptions = {},
) {
  const tokens = (await account?.issueTokens()) ?? null;
  await page.addInitScript(
    deviceState => {
      for (const [key, value] of Object.entries(deviceState)) {
        localStorage[key] ??= JSON.stringify(value);
      }
    },
    {tokens, notificationPermission},
  );
  const query = new URLSearchParams({
    systemBars: '',
    ...(initialUrl && {initialUrl}),
  });
  await page.goto(`/app.html?${query}`);
}

export async function openTab(
  page: Page,
  name: 'Today' | 'Library' | 'Settings',
) {
  await page.getByRole('tab', {name}).click();
}

/** Cuts only the API, so `page.reload()` restarts the app while it is offline. */
export async function setAirplaneMode(page: Page, isOn: boolean) {
  await page.evaluate(
    value => window.previewServices.networkMonitor.setAirplaneMode(value),
    isOn,
  );
}

export async function openLink(page: Page, url: string) {
  await page.evaluate(
    value => window.previewServices.links.emitUrl(value),
    url,
  );
}

export function getScheduledReminder(page: Page) {
  return page.evaluate(() =>
    window.previewServices.reminders.scheduledReminder.getValue(),
  );
}

async function confirmPicker(
  page: Page,
  optionsByWheel: Record<string, string>,
) {
  for (const [wheelName, optionName] of Object.entries(optionsByWheel)) {
    const option = page
      .getByRole('listbox', {name: wheelName})
      .getByRole('option', {name: optionName, exact: true});
    // A real click would first scroll the wheel, which itself selects an option.
    await option.dispatchEvent('click');
    await expect(option).toHaveAttribute('aria-selected', 'true');
  }
  await page.getByRole('dialog').getByRole('button', {name: 'Done'}).click();
}

/** Confirms `isoDate` (`YYYY-MM-DD`) in the open picker. */
export async function pickDate(page: Page, isoDate: string) {
  const date = dayjs(isoDate);
  await confirmPicker(page, {
    Year: date.format('YYYY'),
    Month: date.format('MMMM'),
    Day: date.format('D'),
  });
}

/** Confirms `time` (`HH:mm`) in the open picker. */
export async function pickTime(page: Page, time: string) {
  const [hour, minute] = time.split(':');
  await confirmPicker(page, {Hour: hour, Minute: minute});
}
