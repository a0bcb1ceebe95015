import {screen, waitFor} from '@testing-library/react-native';
import type {Book, Tip} from '../../src/api/models';
import {renderApp} from '../support/renderApp';
import {pressButton} from './helpers';

const TIP_TEXT = 'Walk every morning.';
const PASSAGE = 'An early-morning walk is a blessing for the whole day.';

function renderTipCard(
  tipFields: Partial<Tip> = {},
  bookFields: Partial<Book> = {},
) {
  return renderApp({
    initialRoute: 'Favorites',
    seed: ({account}) => {
      const book = account.addBook({
        title: 'Walden',
        author: 'Henry David Thoreau',
        ...bookFields,
      });
      return account.addTip({
        bookId: book.id,
        text: TIP_TEXT,
        isFavorite: true,
        ...tipFields,
      });
    },
  });
}

async function runMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

it('copies the tip text', async () => {
  const {services} = await renderTipCard();

  await runMenuAction('Copy');

  expect(services.textSharing.copyText).toHaveBeenCalledWith(TIP_TEXT);
});

it.each([
  {
    author: 'Henry David Thoreau',
    expectedText: `“${TIP_TEXT}”\n— Walden, by Henry David Thoreau`,
  },
  {author: null, expectedText: `“${TIP_TEXT}”\n— Walden`},
])(
  'shares the tip with its book and the author $author',
  async ({author, expectedText}) => {
    const {services} = await renderTipCard({}, {author});

    await runMenuAction('Share');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(expectedText);
  },
);

it('reports a failed share', async () => {
  const {services} = await renderTipCard();
  jest
    .mocked(services.textSharing.shareText)
    .mockRejectedValue(new Error('No activity'));

  await runMenuAction('Share');

  expect(await screen.findByText('Couldn’t share this tip')).toBeOnTheScreen();
});

it.each([
  {action: "Don't show again", isHidden: false},
  {action: 'Show again', isHidden: true},
])('inverts isHidden with "$action"', async ({action, isHidden}) => {
  const {account, seeded: tip} = await renderTipCard({isHidden});

  await runMenuAction(action);

  await waitFor(() =>
    expect(account.tips.get(tip.id)?.isHidden).toBe(!isHidden),
  );
});

it('restores a hidden tip with Undo', async () => {
  const {user} = await renderTipCard();
  await runMenuAction("Don't show again");
  await screen.findByText('Hidden');

  await user.press(screen.getByRole('button', {name: 'Undo'}));

  await waitFor(() => expect(screen.queryByText('Hidden')).toBeNull());
});

it('opens the tip in the editor', async () => {
  await renderTipCard();

  await runMenuAction('Edit');

  expect(await screen.findByLabelText('Tip')).toHaveDisplayValue(TIP_TEXT);
});

it('opens the book', async () => {
  await renderTipCard();

  await runMenuAction('Open book');

  expect(await screen.findByRole('heading', {name: 'Walden'})).toBeVisible();
});

it.each<[string, Partial<Tip>]>([
  ['Hidden', {isHidden: true}],
  ['Suggested', {source: 'generated'}],
  ['Try it on Sundays', {note: 'Try it on Sundays'}],
  ['Location 120', {sourceLocation: 'Location 120'}],
])('shows "%s" for %j', async (expectedText, tipFields) => {
  await renderTipCard(tipFields);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('keeps an imported passage collapsed at first', async () => {
  await renderTipCard({highlightText: PASSAGE});

  expect(screen.queryByText(PASSAGE)).toBeNull();
});

it('expands to the imported passage', async () => {
  await renderTipCard({highlightText: PASSAGE});

  await pressButton('Read the passage');

  expect(screen.getByText(PASSAGE)).toBeVisible();
});

it('shows the opening only once when an unedited import expands', async () => {
  await renderTipCard({text: 'An early-morning walk…', highlightText: PASSAGE});

  await pressButton('Read the passage');

  expect(screen.getAllByText(/An early-morning walk/)).toHaveLength(1);
});
