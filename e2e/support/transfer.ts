import type {Page} from '@playwright/test';
import {getButton, openApp, openTab, type TestAccount} from '.';

export function buildClipping(
  title: string,
  location: number,
  text: string,
  kind = 'Highlight',
) {
  const metadata = `- Your ${kind} on Location ${location} | Added on Monday, 4 January 2027 07:15:00`;
  return [title, metadata, '', text, '==========', ''].join('\r\n');
}

export async function openTransferScreen(
  page: Page,
  account: TestAccount,
  screenName: 'Import' | 'Export',
) {
  await openApp(page, account);
  await openTab(page, 'Settings');
  await getButton(page, screenName).click();
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', {name: /(Choose|Import) (a|another) file/})
    .click();
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(content)});
}
