import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {renderApp} from '../support/renderApp';
import {addBookWithTips, completePastDays} from './todayFixtures';

it('shows five of the library’s tips', async () => {
  await renderApp({seed: ({account}) => addBookWithTips(account, 8)});

  expect(screen.getAllByTestId('tip-card')).toHaveLength(5);
});

it('opens Add book from the empty state', async () => {
  const {user, navigation} = await renderApp();

  await user.press(screen.getByRole('button', {name: 'Add book'}));

  expect(navigation.getCurrentRoute()?.name).toBe('BookEditor');
});

it('asks for a tip when the library has only a book', async () => {
  await renderApp({seed: ({account}) => account.addBook()});

  expect(screen.getByText('Save your first tip')).toBeVisible();
});

it('explains an empty day when every tip is hidden', async () => {
  await renderApp({
    seed: ({account}) =>
      account.addTip({bookId: account.addBook().id, isHidden: true}),
  });

  expect(screen.getByText('Nothing to show today')).toBeVisible();
});

it('offers Retry when the first request fails', async () => {
  await renderApp({
    seed: ({api}) => api.addHandler('GET', '/today', () => ({status: 503})),
  });

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
});

it('names the cause of a failed first request', async () => {
  await renderApp({
    seed: ({api}) => api.addHandler('GET', '/today', () => null),
  });

  expect(await screen.findByText("Can't reach the server")).toBeVisible();
});

it('loads new tips on pull to refresh', async () => {
  const {
    account,
    seeded: [tip],
  } = await renderApp({seed: context => addBookWithTips(context.account, 1)});
  account.addTip({bookId: tip.bookId, text: 'Own less.'});

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByText('Own less.')).toBeOnTheScreen();
});

it('opens the tip editor from New tip', async () => {
  const {user, navigation} = await renderApp({
    seed: ({account}) => addBookWithTips(account),
  });

  await user.press(screen.getByRole('button', {name: 'New tip'}));

  expect(navigation.getCurrentRoute()?.name).toBe('TipEditor');
});

it('extends the streak when the day is completed offline', async () => {
  const {user} = await renderApp({
    isOnline: false,
    seed: ({account}) => {
      addBookWithTips(account);
      completePastDays(account, [1, 2]);
    },
  });

  await user.press(screen.getByRole('button', {name: 'Done for today'}));

  expect(await screen.findByText('3 days in a row')).toBeOnTheScreen();
});

it.each([
  ['free', '08:00'],
  ['pro', '07:00'],
] as const)(
  'names the next notification time of a %s user',
  async (plan, time) => {
    const {user} = await renderApp({
      plan,
      seed: ({account}) => addBookWithTips(account),
    });

    await user.press(screen.getByRole('button', {name: 'Done for today'}));

    expect(
      await screen.findByText(`New tips tomorrow at ${time}`),
    ).toBeOnTheScreen();
  },
);
