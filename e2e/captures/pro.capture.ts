import {
  captureScreen,
  expect,
  failRequests,
  openApp,
  setAirplaneMode,
  suspendRequests,
  test,
} from '../support';
import {
  addBookWithSuggestions,
  enableSuggestTips,
  openPaywall,
  startTrial,
} from '../support/pro';

test('paywall', async ({page, account}) => {
  await openApp(page, account);
  await openPaywall(page);
  await captureScreen(page, 'paywall');

  await page.getByRole('button', {name: 'Restore', exact: true}).click();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await startTrial(page, 'failed');
  await captureScreen(page, 'paywall-failed');

  await startTrial(page, 'pending');
  await captureScreen(page, 'paywall-pending');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'paywall-offline', {
    scrollTo: page.getByRole('radio', {name: 'Monthly'}),
  });
});

test('paywall without products', async ({page, account}) => {
  await openApp(page, account);
  await page.getByRole('tab', {name: 'Settings'}).waitFor();
  await page.evaluate(() => {
    window.previewServices.billing.isAvailable = false;
  });
  await openPaywall(page);
  await captureScreen(page, 'paywall-unavailable');

  await page.evaluate(() => {
    window.previewServices.billing.getProducts = () => new Promise(() => {});
  });
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'paywall-loading');
});

test('paywall without a trial', async ({page, account}) => {
  await openApp(page, account);
  await page.getByRole('tab', {name: 'Settings'}).waitFor();
  await page.evaluate(async () => {
    const {billing} = window.previewServices;
    const products = await billing.getProducts();
    billing.getProducts = async () =>
      products.map(product => ({...product, trialDays: null}));
  });
  await openPaywall(page);
  await expect(page.getByRole('button', {name: 'Subscribe'})).toBeEnabled();
  await captureScreen(page, 'paywall-no-trial');
});

test('purchase, consent and plan', async ({page, account}) => {
  await openApp(page, account);
  await openPaywall(page);
  const restoreRequests = await failRequests(page, '/entitlement/verify');
  const resumeRequests = await suspendRequests(page, '/entitlement/verify');
  await startTrial(page);
  await captureScreen(page, 'paywall-purchasing');

  await resumeRequests();
  await expect(page.getByText('Your purchase is safe.')).toBeVisible();
  await captureScreen(page, 'paywall-unconfirmed');

  await restoreRequests();
  await page.getByRole('button', {name: 'Finish unlocking Pro'}).click();
  await expect(page.getByText('What is sent')).toBeVisible();
  await captureScreen(page, 'ai-consent');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'ai-consent-offline', {
    scrollTo: page.getByRole('link', {name: 'Read the privacy policy'}),
  });

  await setAirplaneMode(page, false);
  await page.getByRole('button', {name: 'Allow'}).click();
  await expect(page.getByText(/Free trial ends/)).toBeVisible();
  await captureScreen(page, 'plan-trial');
});

test('candidate tips', async ({page, createAccount}) => {
  await openApp(page, await createAccount({plan: 'pro'}));
  const resumeRequests = await suspendRequests(page, '/candidates');
  await enableSuggestTips(page, 'The Art of War');
  await captureScreen(page, 'suggest-tips-on', {
    scrollTo: page.getByRole('switch', {name: 'Suggest tips'}),
  });

  await page.getByRole('button', {name: 'Save book'}).click();
  await captureScreen(page, 'candidates-generating');

  await resumeRequests();
  for (const index of [0, 1, 3, 4]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen(page, 'candidates', {
    scrollTo: page.getByText('Written by AI.'),
  });

  await page
    .getByRole('button', {name: 'Edit suggestion 2', exact: true})
    .click();
  await captureScreen(page, 'candidates-editing');

  await page.getByRole('textbox').fill('W'.repeat(290));
  await captureScreen(page, 'candidates-too-long');

  await page.getByRole('textbox').fill('W'.repeat(280));
  await page.getByRole('button', {name: 'Done'}).click();
  await captureScreen(page, 'candidates-long-text');
});

for (const [code, status] of Object.entries({
  generation_failed: 502,
  generation_limit_reached: 429,
  no_new_candidates: 409,
  unknown_book: 422,
  unreachable: 504,
})) {
  test(`candidate tips error ${code}`, async ({page, createAccount}) => {
    await openApp(page, await createAccount({plan: 'pro'}));
    await failRequests(page, '/candidates', {status, code});
    await addBookWithSuggestions(page, 'The Art of War');
    await expect(
      page.getByRole('button', {name: 'Write my own'}),
    ).toBeVisible();
    await captureScreen(page, `candidates-${code.replaceAll('_', '-')}`);
  });
}

test('candidate tips offline', async ({page, createAccount}) => {
  await openApp(page, await createAccount({plan: 'pro'}));
  await failRequests(page, '/candidates');
  await addBookWithSuggestions(page, 'The Art of War');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await setAirplaneMode(page, true);
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'candidates-offline');
});

test('candidate tips after changes on another device', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({plan: 'pro'});
  await openApp(page, account);
  await failRequests(page, '/candidates');
  await addBookWithSuggestions(page, 'The Art of War');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();

  await account.sendRequest('PATCH', '/me', {hasAiConsent: false});
  await expect(page.getByText('AI features are off')).toBeVisible();
  await captureScreen(page, 'candidates-consent-required');

  await account.sendRequest('POST', '/dev/subscriptions/expire');
  await expect(page.getByText('Suggestions need Pro')).toBeVisible();
  await captureScreen(page, 'candidates-pro-required');

  const {books} = await account.getLibrary();
  await account.sendRequest('DELETE', `/books/${books[0].id}`);
  await expect(
    page.getByRole('button', {name: 'Back to library'}),
  ).toBeVisible();
  await captureScreen(page, 'candidates-book-deleted');
});
