import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {Tip} from '../../src/api/models';
import {renderApp} from '../support/renderApp';
import {fillField, pressButton, syncStore} from './helpers';

function renderQuickCapture(text?: string) {
  return renderApp({
    seed: ({account}) => ({
      olderBook: account.addBook({
        title: 'Meditations',
        createdAt: '2026-01-01T00:00:00Z',
      }),
      newerBook: account.addBook({
        title: 'Walden',
        createdAt: '2026-02-01T00:00:00Z',
      }),
    }),
    initialRoute: 'TipEditor',
    params: {text},
  });
}

function renderExistingTip(tipFields: Partial<Tip> = {}) {
  return renderApp({
    seed: ({account}) =>
      account.addTip({
        bookId: account.addBook({title: 'Walden'}).id,
        text: 'Walk.',
        ...tipFields,
      }),
    initialRoute: 'TipEditor',
    params: tip => ({tipId: tip.id}),
  });
}

function expectServerTips(
  account: {tips: Map<string, Tip>},
  expectedTips: Partial<Tip>[],
) {
  return waitFor(() =>
    expect([...account.tips.values()]).toMatchObject(expectedTips),
  );
}

describe('a new tip', () => {
  it('counts code points after trimming', async () => {
    await renderQuickCapture();

    await fillField('Tip', ' 🌅🌅🌅 ');

    expect(screen.getByText('3 / 280')).toBeVisible();
  });

  it('saves 280 emoji', async () => {
    const text = '🌅'.repeat(280);
    const {account} = await renderQuickCapture(text);

    await pressButton('Save');

    await expectServerTips(account, [{text}]);
  });

  it.each([
    {text: '  ', message: 'Write a tip first'},
    {text: '\u200b', message: 'Write a tip first'},
    {text: 'a'.repeat(281), message: 'Shorten this by 1 character'},
  ])('is refused with "$message"', async ({text, message}) => {
    const {account, store} = await renderQuickCapture(text);

    await pressButton('Save');
    await syncStore(store);

    expect(screen.getByText(message)).toBeVisible();
    expect(account.tips.size).toBe(0);
  });

  it('shows overlong text from a link in full', async () => {
    const text = 'word '.repeat(100);

    await renderQuickCapture(text);

    expect(screen.getByLabelText('Tip')).toHaveDisplayValue(text.trim());
  });

  it('is saved once when Save is pressed twice', async () => {
    const {account, store} = await renderQuickCapture('Walk.');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Tip saved');
    await syncStore(store);

    expect(account.tips.size).toBe(1);
  });

  it('clears the text after "Save and add another"', async () => {
    const {account} = await renderQuickCapture('Walk.');

    await pressButton('Save and add another');

    await expectServerTips(account, [{text: 'Walk.'}]);
    expect(screen.getByLabelText('Tip')).toHaveDisplayValue('');
  });

  it('keeps the text when the save fails', async () => {
    const {services} = await renderQuickCapture('Walk.');
    jest
      .spyOn(services.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));

    await pressButton('Save and add another');

    expect(await screen.findByRole('alert')).toBeVisible();
    expect(screen.getByLabelText('Tip')).toHaveDisplayValue('Walk.');
  });

  it('is saved to the book chosen in the picker', async () => {
    const {user, account, seeded} = await renderQuickCapture('Walk.');
    await pressButton('Change book, Walden');
    await fillField('Search by title or author', 'medit');
    await user.press(screen.getByRole('radio'));

    await pressButton('Save');

    await expectServerTips(account, [{bookId: seeded.olderBook.id}]);
  });

  it('is saved with a new book when the library is empty', async () => {
    const {account} = await renderApp({
      initialRoute: 'TipEditor',
      params: {text: 'Walk.'},
    });
    await fillField('Book title', 'Walden');

    await pressButton('Save');

    await expectServerTips(account, [{text: 'Walk.'}]);
    expect([...account.books.values()]).toMatchObject([{title: 'Walden'}]);
  });

  it('requires a book title when the library is empty', async () => {
    await renderApp({initialRoute: 'TipEditor', params: {text: 'Walk.'}});

    await pressButton('Save');

    expect(await screen.findByText('Enter the book’s title')).toBeVisible();
  });

  it('takes the picker query as the title of a new book', async () => {
    await renderQuickCapture();
    await pressButton('Change book, Walden');
    await fillField('Search by title or author', 'Quiet Habits');

    await pressButton('New book');

    expect(await screen.findByLabelText('Book title')).toHaveDisplayValue(
      'Quiet Habits',
    );
  });

  it('keeps the text when another device deletes its book', async () => {
    const {account, store, seeded} = await renderQuickCapture('Walk.');

    account.removeBook(seeded.newerBook.id);
    await syncStore(store);

    expect(screen.getByText(/That book was deleted/)).toBeVisible();
    expect(screen.getByLabelText('Tip')).toHaveDisplayValue('Walk.');
  });
});

describe('an existing tip', () => {
  it('saves the edited text', async () => {
    const {account, seeded: tip} = await renderExistingTip();
    await fillField('Tip', 'Walk daily.');

    await pressButton('Save');

    await expectServerTips(account, [{id: tip.id, text: 'Walk daily.'}]);
  });

  it('offers Undo after it is deleted', async () => {
    await renderExistingTip();

    await pressButton('Delete tip');

    expect(await screen.findByRole('button', {name: 'Undo'})).toBeOnTheScreen();
  });

  it('shows its imported passage', async () => {
    await renderExistingTip({
      source: 'imported',
      highlightText: 'The whole passage.',
    });

    expect(screen.getByText('The whole passage.')).toBeVisible();
  });

  it('is saved as a new tip after another device deletes it', async () => {
    const {account, store, seeded: tip} = await renderExistingTip();
    await fillField('Tip', 'Walk daily.');
    account.removeTip(tip.id);
    await syncStore(store);

    await pressButton('Save');

    await expectServerTips(account, [
      {bookId: tip.bookId, text: 'Walk daily.'},
    ]);
  });
});
