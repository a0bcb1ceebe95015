import {test as baseTest, expect, type Page} from '@playwright/test';
import {TestAccount, type AccountOptions} from './TestAccount';

interface Fixtures {
  createAccount: (options?: AccountOptions) => Promise<TestAccount>;
  /** A free, onboarded account with an empty library. */
  account: TestAccount;
  /** A second device. */
  otherPage: Page;
}

/** Runs a test on `page`, and fails it if the app throws or reports a crash. */
async function runWithoutCrashes(
  page: Page,
  runTest: (page: Page) => Promise<void>,
) {
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  await runTest(page);
  expect(errors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  page: ({page}, runTest) => runWithoutCrashes(page, runTest),
  otherPage: async ({browser}, runTest) => {
    const context = await browser.newContext();
    await runWithoutCrashes(await context.newPage(), runTest);
    await context.close();
  },
  createAccount: ({request}, runTest) =>
    runTest(async (options = {}) => {
      const account = new TestAccount(request);
      await account.signUp(options);
      return account;
    }),
  account: async ({createAccount}, runTest) => runTest(await createAccount()),
});
