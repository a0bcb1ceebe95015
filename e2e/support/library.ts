import type {Locator, Page} from '@playwright/test';
import {openTab} from './device';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', {name, exact: true});
}

export function getTipInput(page: Page) {
  return page.getByRole('textbox', {name: 'Tip', exact: true});
}

export async function openBook(page: Page, title: string) {
  await openTab(page, 'Library');
  await page.getByTestId('book-row').filter({hasText: title}).click();
}

export async function swipeLeft(row: Locator) {
  const {mouse} = row.page();
  await row.hover();
  const {x, y, width} = (await row.boundingBox())!;
  await mouse.move(x + width - 40, y + 28);
  await mouse.down();
  await mouse.move(x + width - 160, y + 28, {steps: 12});
  await mouse.up();
}
