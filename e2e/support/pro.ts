import type {Page} from '@playwright/test';
import type {PurchaseOutcome} from '../../dev/FakeBilling';
import {openTab} from './device';

export async function openPaywall(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Upgrade'}).click();
}

export async function startTrial(
  page: Page,
  outcome: PurchaseOutcome = 'purchased',
) {
  await page.evaluate(value => {
    window.previewServices.billing.purchaseOutcome = value;
  }, outcome);
  await page.getByRole('button', {name: 'Start 7-day free trial'}).click();
}

/** Opens Add book, enters `title` and taps the Suggest tips toggle. */
export async function enableSuggestTips(page: Page, title: string) {
  await openTab(page, 'Library');
  await page.getByRole('button', {name: /^Add (a )?book$/}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await page.getByRole('switch', {name: 'Suggest tips'}).click();
}

export async function addBookWithSuggestions(page: Page, title: string) {
  await enableSuggestTips(page, title);
  await page.getByRole('button', {name: 'Save book'}).click();
}
