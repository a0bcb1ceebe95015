import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform, RefreshControl, ScrollView, TextInput} from 'react-native';
import {renderApp} from '../support/renderApp';
import {fillField, pressButton} from './helpers';

async function pickStatus(status: string) {
  if (Platform.OS === 'ios') {
    await pressButton(/^Status, /);
    fireEvent(screen.getByTestId('status-picker'), 'valueChange', status);
    await pressButton('Done');
  } else {
    fireEvent(screen.getByTestId('status-picker'), 'valueChange', status);
  }
}

it('uses the native picker of the platform for the status', async () => {
  await renderApp({initialRoute: 'BookEditor'});

  await pickStatus('read');

  expect(screen.getByRole('button', {name: 'Finished, Choose'})).toBeVisible();
});

it('clears the finish date of a book that is being read again', async () => {
  const {account, seeded: book} = await renderApp({
    seed: context =>
      context.account.addBook({
        title: 'Walden',
        status: 'read',
        finishedOn: '2026-01-04',
      }),
    initialRoute: 'BookEditor',
    params: ({id}) => ({bookId: id}),
  });
  await pickStatus('reading');

  await pressButton('Save book');

  await waitFor(() =>
    expect(account.books.get(book.id)).toMatchObject({
      status: 'reading',
      finishedOn: null,
    }),
  );
});

it('moves from Title to Author with the return key', async () => {
  await renderApp({initialRoute: 'BookEditor'});
  const {mock: focusMock} = jest.mocked(TextInput.prototype.focus).mockClear();

  fireEvent(screen.getByLabelText('Title'), 'submitEditing');

  await waitFor(() =>
    expect(focusMock.contexts.map(input => input.props['aria-label'])).toEqual([
      'Author',
    ]),
  );
});

describe.each([
  {routeName: 'BookEditor', label: 'Title'},
  {routeName: 'TipEditor', label: 'Tip'},
] as const)('going back from $routeName', ({routeName, label}) => {
  it('asks first when the form is edited', async () => {
    const {navigation} = await renderApp({initialRoute: routeName});
    await fillField(label, 'Draft');

    act(() => navigation.goBack());
    await pressButton('Keep editing');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Draft');
  });

  it('closes an untouched form', async () => {
    const {navigation} = await renderApp({initialRoute: routeName});

    act(() => navigation.goBack());

    expect(navigation.getCurrentRoute()?.name).toBe('Today');
  });
});

it('asks before discarding untouched text from a link', async () => {
  const {navigation} = await renderApp({
    initialRoute: 'TipEditor',
    params: {text: 'Shared'},
  });

  act(() => navigation.goBack());

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

function renderLibrary() {
  return renderApp({
    initialRoute: 'Library',
    seed: ({account}) => account.addBook({title: 'Walden'}),
  });
}

it('passes the first tap to a search result while the keyboard is open', async () => {
  await renderLibrary();

  expect(screen.getByTestId('library-list')).toHaveProp(
    'keyboardShouldPersistTaps',
    'handled',
  );
});

it('pulls new books on pull to refresh', async () => {
  const {account} = await renderLibrary();
  account.addBook({title: 'Meditations'});
  const list = screen
    .UNSAFE_getAllByType(ScrollView)
    .find(scrollView => scrollView.props.testID === 'library-list')!;

  await act(() => list.findByType(RefreshControl).props.onRefresh());

  expect(screen.getByRole('button', {name: 'Meditations'})).toBeVisible();
});
