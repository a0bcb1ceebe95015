import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {acceptReceipts} from './billingSupport';

function findToggle() {
  return screen.findByRole('switch', {name: 'Suggest tips'});
}

describe('SuggestTipsToggle', () => {
  it.each([
    ['free', 'Paywall'],
    ['pro', 'AiConsent'],
  ] as const)(
    'leads a %s user without consent to %s',
    async (plan, expectedRoute) => {
      const {user, navigation} = await renderApp({
        plan,
        profile: {hasAiConsent: false},
        initialRoute: 'BookEditor',
      });

      await user.press(await findToggle());

      expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
    },
  );

  it('stays off when the paywall is closed', async () => {
    const {user, navigation} = await renderApp({initialRoute: 'BookEditor'});
    await user.press(await findToggle());

    act(() => navigation.goBack());

    expect(await findToggle()).not.toBeChecked();
  });

  it('is on after the purchase and the consent', async () => {
    const {user} = await renderApp({
      initialRoute: 'BookEditor',
      seed: acceptReceipts,
    });
    await user.press(await findToggle());

    await user.press(
      await screen.findByRole('button', {name: 'Start 7-day free trial'}),
    );
    await user.press(await screen.findByRole('button', {name: 'Allow'}));

    expect(await findToggle()).toBeChecked();
  });

  it('is off and disabled while offline', async () => {
    const {user, setOnline} = await renderApp({
      plan: 'pro',
      initialRoute: 'BookEditor',
    });
    await user.press(await findToggle());

    await setOnline(false);

    expect(await findToggle()).not.toBeChecked();
    expect(await findToggle()).toBeDisabled();
  });
});

describe('SuggestTipsButton', () => {
  it.each([
    {
      plan: 'free',
      hasAiConsent: false,
      isOnline: true,
      expectedRoute: 'Paywall',
    },
    {
      plan: 'pro',
      hasAiConsent: false,
      isOnline: true,
      expectedRoute: 'AiConsent',
    },
    {
      plan: 'pro',
      hasAiConsent: true,
      isOnline: true,
      expectedRoute: 'CandidateTips',
    },
    {
      plan: 'pro',
      hasAiConsent: true,
      isOnline: false,
      expectedRoute: 'BookDetail',
    },
  ] as const)(
    'ends on $expectedRoute with plan=$plan, hasAiConsent=$hasAiConsent, isOnline=$isOnline',
    async ({plan, hasAiConsent, isOnline, expectedRoute}) => {
      const {user, navigation} = await renderApp({
        plan,
        isOnline,
        profile: {hasAiConsent},
        seed: ({account}) => account.addBook(),
        initialRoute: 'BookDetail',
        params: book => ({bookId: book.id}),
      });

      await user.press(screen.getByRole('button', {name: 'Suggest tips'}));

      expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
    },
  );
});
