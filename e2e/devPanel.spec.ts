import {expect, test} from './support';

test.use({viewport: {width: 1280, height: 900}});

test.beforeEach(({page}) => page.goto('/'));

test('a test login opens the seeded account in the frame', async ({page}) => {
  await page
    .getByRole('group', {name: 'free@example.com'})
    .getByRole('button', {name: 'Sign in'})
    .click();

  await expect(
    page.frameLocator('iframe').getByRole('heading', {name: 'Tips of the Day'}),
  ).toBeVisible();
});

test('airplane mode fails API requests', async ({page}) => {
  await page.getByRole('switch', {name: 'Airplane mode'}).check();

  await expect(page.evaluate(() => fetch('/api/health'))).rejects.toThrow(
    'Failed to fetch',
  );
});

test('a phone-sized window shows the app without the panel', async ({page}) => {
  await page.setViewportSize({width: 390, height: 844});

  await page.reload({waitUntil: 'commit'});

  await expect(page.getByRole('textbox', {name: 'E-mail'})).toBeVisible();
});
