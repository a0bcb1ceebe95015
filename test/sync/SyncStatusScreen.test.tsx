import {act, screen, waitFor} from '@testing-library/react-native';
import {addBook, addTip, editTip} from '../../src/store/library/thunks';
import {createErrorResponse} from '../support/api/FakeApi';
import {renderApp} from '../support/renderApp';

const getButton = (name: string) => screen.getByRole('button', {name});

function renderSyncScreen({isOnline = true} = {}) {
  return renderApp({
    isOnline,
    initialRoute: 'SyncStatus',
    seed: ({account}) => {
      const book = account.addBook({title: 'Walden'});
      const otherBook = account.addBook({title: 'Meditations'});
      return {book, otherBook, tip: account.addTip({bookId: book.id})};
    },
  });
}

/** Renders the screen with an edit that was refused because `deletedRow` no longer exists. */
async function renderRejectedEdit(deletedRow: 'tip' | 'book') {
  const context = await renderSyncScreen({isOnline: false});
  const {account, store, seeded, setOnline} = context;
  await act(() => store.dispatch(editTip(seeded.tip.id, {text: 'My words'})));
  if (deletedRow === 'tip') {
    account.removeTip(seeded.tip.id);
  } else {
    account.removeBook(seeded.book.id);
  }
  await setOnline(true);
  await screen.findByRole('heading', {name: '1 not saved'});
  return context;
}

describe('the sync status', () => {
  it('shows the time of the last sync', async () => {
    await renderSyncScreen();

    expect(
      await screen.findByRole('heading', {name: 'Up to date'}),
    ).toBeVisible();
    expect(screen.getByText(/^Last synced .* at \d\d:\d\d$/)).toBeVisible();
  });

  it('lists pending changes and disables Sync now while offline', async () => {
    const {store, seeded} = await renderSyncScreen({isOnline: false});

    await act(() =>
      store.dispatch(addTip({bookId: seeded.book.id, text: 'My words'})),
    );

    expect(await screen.findByText('My words')).toBeOnTheScreen();
    expect(getButton('Sync now')).toBeDisabled();
  });

  it('names the cause when Sync now fails', async () => {
    const {user, api} = await renderSyncScreen();
    api.isReachable = false;

    await user.press(getButton('Sync now'));

    expect(await screen.findByText("Can't reach the server")).toBeVisible();
  });
});

describe('a rejected mutation', () => {
  it('shows its text and the reason', async () => {
    await renderRejectedEdit('tip');

    expect(screen.getByText('My words')).toBeVisible();
    expect(
      screen.getByText('The tip was deleted on another phone.'),
    ).toBeVisible();
  });

  it('can be copied', async () => {
    const {user, services} = await renderRejectedEdit('tip');

    await user.press(getButton('Copy'));

    expect(services.textSharing.copyText).toHaveBeenCalledWith('My words');
  });

  it('can be discarded after a confirmation', async () => {
    const {user} = await renderRejectedEdit('tip');

    await user.press(getButton('Discard'));
    await user.press(getButton('Discard change'));

    expect(
      await screen.findByRole('heading', {name: 'Up to date'}),
    ).toBeVisible();
    expect(screen.queryByText('My words')).toBeNull();
  });

  it('can be edited and saved as a new tip of its book', async () => {
    const {user, account, seeded} = await renderRejectedEdit('tip');

    await user.press(getButton('Edit and retry'));
    await user.paste(screen.getByDisplayValue('My words'), 'Better words');
    await user.press(getButton('Save'));

    await waitFor(() =>
      expect([...account.tips.values()]).toMatchObject([
        {bookId: seeded.book.id, text: 'Better words'},
      ]),
    );
  });

  it('keeps an edit when its sheet is closed', async () => {
    const {user} = await renderRejectedEdit('tip');
    await user.press(getButton('Edit and retry'));
    await user.paste(screen.getByDisplayValue('My words'), 'Better words');

    await user.press(getButton('Close'));
    await user.press(getButton('Edit and retry'));

    expect(screen.getByDisplayValue('Better words')).toBeVisible();
  });

  it('asks before an unsaved edit is left behind', async () => {
    const {user, navigation} = await renderRejectedEdit('tip');
    await user.press(getButton('Edit and retry'));
    await user.paste(screen.getByDisplayValue('My words'), 'Better words');
    await user.press(getButton('Close'));

    await act(async () => navigation.goBack());

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('can be saved to another book', async () => {
    const {user, account, seeded} = await renderRejectedEdit('book');

    await user.press(getButton('Save to another book'));
    await user.press(await screen.findByRole('radio', {name: /Meditations/}));

    await waitFor(() =>
      expect([...account.tips.values()]).toMatchObject([
        {bookId: seeded.otherBook.id, text: 'My words'},
      ]),
    );
  });

  it('of a book can be retried with another title', async () => {
    const {user, api, account, store} = await renderSyncScreen();
    api.addHandler('PUT', '/books/{id}', ({body}, next) =>
      body.title === 'Refused'
        ? createErrorResponse(422, 'validation_failed')
        : next(),
    );
    await act(() =>
      store.dispatch(addBook({title: 'Refused', status: 'read'})),
    );

    await user.press(
      await screen.findByRole('button', {name: 'Edit and retry'}),
    );
    await user.paste(screen.getByDisplayValue('Refused'), 'Essays');
    await user.press(getButton('Save'));

    await waitFor(() =>
      expect([...account.books.values()].at(-1)).toMatchObject({
        title: 'Essays',
        status: 'read',
      }),
    );
  });
});

describe('the offline banner', () => {
  it('counts pending changes until the device reconnects', async () => {
    const {store, setOnline} = await renderApp({
      isOnline: false,
      initialRoute: 'Library',
    });
    await act(() => store.dispatch(addBook({title: 'Walden', status: 'read'})));
    expect(
      screen.getByText('Offline. 1 change will sync later.'),
    ).toBeVisible();

    await setOnline(true);

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});
