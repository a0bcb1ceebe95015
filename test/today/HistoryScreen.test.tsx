import {screen} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {renderApp} from '../support/renderApp';
import {addBookWithTips, addInsight, completePastDays} from './todayFixtures';

it.each(['2 day streak', '3 best streak', '50% of tips seen'])(
  'shows the statistic "%s"',
  async label => {
    await renderApp({
      initialRoute: 'History',
      seed: ({account}) => {
        addBookWithTips(account, 10);
        completePastDays(account, [1, 2, 4, 5, 6]);
      },
    });

    expect(screen.getByLabelText(label)).toBeVisible();
  },
);

it.each([
  ['tips', 'Tip 6'],
  ['insights', 'Put a price on that meeting'],
])('shows a past day’s %s to a free user', async (_, expectedText) => {
  const {user} = await renderApp({
    initialRoute: 'History',
    seed: ({account}) => {
      const date = dayjs(account.getLocalDate())
        .subtract(1, 'month')
        .format('YYYY-MM-15');
      const tipIds = [addBookWithTips(account, 6)[5].id];
      account.selections.set(date, {date, tipIds, completedAt: null});
      addInsight(account, tipIds, date);
    },
  });

  await user.press(screen.getByRole('button', {name: 'Previous month'}));
  await user.press(screen.getByRole('radio', {name: /, 15 /}));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('says when a day has no tips', async () => {
  const {user} = await renderApp({
    initialRoute: 'History',
    seed: ({account}) => addBookWithTips(account),
  });

  await user.press(screen.getByRole('button', {name: 'Previous month'}));

  expect(await screen.findByText('No tips on this day')).toBeVisible();
});

it('disables Next month in the current month', async () => {
  await renderApp({initialRoute: 'History'});

  expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
});

it('warns when a month fails to load', async () => {
  await renderApp({
    initialRoute: 'History',
    seed: ({api}) => api.addHandler('GET', '/insights', () => ({status: 503})),
  });

  expect(
    await screen.findByText('This month may be incomplete.'),
  ).toBeVisible();
});
