import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {addBookWithTips, addInsight} from './todayFixtures';

it.each([
  ['free', 'See Pro', 'Paywall'],
  ['pro', 'Turn on insights', 'AiConsent'],
] as const)(
  'leads a %s user without consent through %s to %s',
  async (plan, buttonName, routeName) => {
    const {user, navigation} = await renderApp({
      plan,
      profile: {hasAiConsent: false},
      seed: ({account}) => addBookWithTips(account),
    });

    await user.press(screen.getByRole('button', {name: buttonName}));

    expect(navigation.getCurrentRoute()?.name).toBe(routeName);
  },
);

it.each([
  [2, 'Add at least 3 tips for insights.'],
  [3, 'Being prepared'],
])(
  'tells a Pro user with %i tips and no insights "%s"',
  async (tipCount, text) => {
    await renderApp({
      plan: 'pro',
      seed: ({account}) => addBookWithTips(account, tipCount),
    });

    expect(screen.getByText(text)).toBeVisible();
  },
);

it('omits the section after a failed generation', async () => {
  await renderApp({
    plan: 'pro',
    seed: ({account}) => {
      addBookWithTips(account);
      account.insightStatus = 'failed';
    },
  });

  expect(screen.getByText('Tips of the Day')).toBeVisible();
  expect(screen.queryByText('Insights')).toBeNull();
});

it('opens a source tip that is not among the day’s tips', async () => {
  const {user} = await renderApp({
    plan: 'pro',
    seed: ({account}) =>
      addInsight(account, [addBookWithTips(account, 6)[5].id]),
  });

  await user.press(
    screen.getByRole('button', {name: 'Show the tips from Walden'}),
  );

  expect(screen.getByText('Tip 6')).toBeVisible();
});

it('says that a source tip was deleted', async () => {
  await renderApp({
    plan: 'pro',
    seed: ({account}) => {
      const [deletedTip] = addBookWithTips(account);
      addInsight(account, [deletedTip.id]);
      account.removeTip(deletedTip.id);
    },
  });

  expect(
    screen.getByText('A tip behind this insight has been deleted.'),
  ).toBeVisible();
});
