import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {fillField, getTextsByTestId, pressButton} from './helpers';

const SEARCH_LABEL = 'Search books and tips';

function renderLibrary() {
  return renderApp({
    initialRoute: 'Library',
    isOnline: false,
    seed: ({account}) => {
      const walden = account.addBook({
        title: 'Walden',
        author: 'Henry David Thoreau',
        status: 'reading',
        createdAt: '2026-02-01T00:00:00Z',
      });
      const emile = account.addBook({
        title: 'Émile',
        author: 'Jean-Jacques Rousseau',
        status: 'read',
        createdAt: '2026-03-01T00:00:00Z',
      });
      account.addBook({
        title: 'Beowulf',
        author: null,
        status: 'read',
        isPaused: true,
        createdAt: '2026-01-01T00:00:00Z',
      });
      account.addTip({
        bookId: walden.id,
        text: 'Walk every morning.',
        isFavorite: true,
      });
      account.addTip({
        bookId: walden.id,
        text: 'I went to the woods…',
        source: 'imported',
        highlightText: 'I went to the woods to live deliberately.',
      });
      account.addTip({bookId: emile.id, text: 'Leave the morning for play.'});
    },
  });
}

it('shows the author, status and tip count of a book', async () => {
  await renderLibrary();

  expect(screen.getByRole('button', {name: 'Walden'})).toHaveTextContent(
    /Henry David Thoreau.*Reading.*2 tips/,
  );
});

it('marks a paused book', async () => {
  await renderLibrary();

  expect(screen.getByRole('button', {name: 'Beowulf'})).toHaveTextContent(
    /Paused/,
  );
});

it('filters books by status', async () => {
  const {user} = await renderLibrary();

  await user.press(screen.getByRole('tab', {name: 'Reading'}));

  expect(getTextsByTestId('book-title')).toEqual(['Walden']);
});

it.each([
  {sort: 'Recent', expectedTitles: ['Émile', 'Walden', 'Beowulf']},
  {sort: 'Title', expectedTitles: ['Beowulf', 'Émile', 'Walden']},
  {sort: 'Author', expectedTitles: ['Walden', 'Émile', 'Beowulf']},
])('sorts books by $sort', async ({sort, expectedTitles}) => {
  const {user} = await renderLibrary();

  await pressButton('Sort by Recent');
  await user.press(screen.getByRole('radio', {name: sort}));

  await waitFor(() =>
    expect(getTextsByTestId('book-title')).toEqual(expectedTitles),
  );
});

it.each([
  {field: 'title', query: 'EMILE', expectedMatches: ['Émile']},
  {field: 'author', query: 'thoreau', expectedMatches: ['Thoreau']},
  {
    field: 'tip text',
    query: 'morning',
    expectedMatches: ['morning', 'morning'],
  },
  {
    field: 'imported passage',
    query: 'deliberately',
    expectedMatches: ['deliberately'],
  },
])('marks search matches in the $field', async ({query, expectedMatches}) => {
  await renderLibrary();

  await fillField(SEARCH_LABEL, query);

  expect(getTextsByTestId('search-match')).toEqual(expectedMatches);
});

it('applies the status filter to matching tips', async () => {
  const {user} = await renderLibrary();

  await user.press(screen.getByRole('tab', {name: 'Read'}));
  await fillField(SEARCH_LABEL, 'morning');

  expect(screen.getByTestId('tip-text')).toHaveTextContent(
    'Leave the morning for play.',
  );
});

it('offers all books again after a search without results', async () => {
  await renderLibrary();
  await fillField(SEARCH_LABEL, 'submarine');

  await pressButton('Show all books');

  expect(screen.getAllByTestId('book-row')).toHaveLength(3);
});

it('lists only favorite tips under Favourites', async () => {
  await renderLibrary();

  await pressButton('Favourites');

  expect(getTextsByTestId('tip-text')).toEqual(['Walk every morning.']);
});

it('shows the empty state when the last favorite is removed', async () => {
  const {user} = await renderLibrary();
  await pressButton('Favourites');

  await user.press(screen.getByRole('checkbox', {name: 'Favourite'}));

  expect(await screen.findByText('No favourites yet')).toBeVisible();
});

it.each([
  {button: 'Add book', routeName: 'BookEditor'},
  {button: 'Import from Kindle or Goodreads', routeName: 'Import'},
])('opens $routeName from the empty state', async ({button, routeName}) => {
  const {navigation} = await renderApp({initialRoute: 'Library'});

  await pressButton(button);

  expect(navigation.getCurrentRoute()?.name).toBe(routeName);
});

it('loads the library on Retry after a failed first pull', async () => {
  const {api} = await renderApp({
    initialRoute: 'Library',
    waitForSync: false,
    seed: context => {
      context.account.addBook({title: 'Walden'});
      context.api.isReachable = false;
    },
  });
  await screen.findByText('Your library didn’t load');
  api.isReachable = true;

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByRole('button', {name: 'Walden'})).toBeVisible();
});
