import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {Book} from '../../src/api/models';
import {renderApp} from '../support/renderApp';
import {pressButton, syncStore} from './helpers';

const TIP_TEXT = 'Walk every morning.';

function renderBookDetail(bookFields: Partial<Book> = {}) {
  return renderApp({
    seed: ({account}) => {
      const book = account.addBook({title: 'Walden', ...bookFields});
      account.addTip({bookId: book.id, text: TIP_TEXT});
      return book;
    },
    initialRoute: 'BookDetail',
    params: book => ({bookId: book.id}),
  });
}

it('shows the finish date', async () => {
  await renderBookDetail({status: 'read', finishedOn: '2026-01-04'});

  expect(screen.getByText('Finished 4 Jan 2026')).toBeVisible();
});

it('saves a favorite', async () => {
  const {user, account} = await renderBookDetail();

  await user.press(screen.getByRole('checkbox', {name: 'Favourite'}));

  await waitFor(() =>
    expect([...account.tips.values()]).toMatchObject([{isFavorite: true}]),
  );
});

it('deletes a tip with the screen reader action', async () => {
  await renderBookDetail();

  fireEvent(
    screen.getByRole('button', {name: TIP_TEXT}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'delete'}},
  );

  expect(await screen.findByText('No tips yet')).toBeVisible();
});

it('restores a deleted tip on Undo', async () => {
  await renderBookDetail();
  await pressButton('More actions');
  await pressButton('Delete tip');
  await screen.findByText('No tips yet');

  await pressButton('Undo');

  expect(await screen.findByText(TIP_TEXT)).toBeVisible();
});

it.each([
  {button: 'Pause book', isPaused: false},
  {button: 'Resume', isPaused: true},
])('inverts isPaused with "$button"', async ({button, isPaused}) => {
  const {account, seeded: book} = await renderBookDetail({isPaused});

  await pressButton(button);

  await waitFor(() =>
    expect(account.books.get(book.id)?.isPaused).toBe(!isPaused),
  );
});

it('deletes the book after confirmation', async () => {
  const {account} = await renderBookDetail();

  await pressButton('Delete book');
  await pressButton('Delete');

  await waitFor(() => expect(account.books.size).toBe(0));
});

it('keeps the book when the confirmation is cancelled', async () => {
  const {account, store} = await renderBookDetail();

  await pressButton('Delete book');
  await pressButton('Cancel');
  await syncStore(store);

  expect(account.books.size).toBe(1);
});

it('explains that another device deleted the open book', async () => {
  const {account, store, seeded: book} = await renderBookDetail();

  account.removeBook(book.id);
  await syncStore(store);

  expect(screen.getByText('This book was deleted')).toBeVisible();
});
