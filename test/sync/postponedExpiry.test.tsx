import {act, screen} from '@testing-library/react-native';
import {syncNow} from '../../src/store/sync/thunks';
import {renderApp} from '../support/renderApp';

async function expireSessionInEditor() {
  const app = await renderApp({
    seed: ({account}) => account.addBook(),
    initialRoute: 'TipEditor',
    params: book => ({bookId: book.id, text: 'Unsaved text'}),
  });
  app.api.accessTokens.clear();
  app.api.refreshTokens.clear();
  await act(() => app.store.dispatch(syncNow()));
  return app;
}

it('keeps an editor with unsaved text open when the session expires', async () => {
  await expireSessionInEditor();

  expect(screen.getByDisplayValue('Unsaved text')).toBeOnTheScreen();
});

it('ends the expired session once the text is in the queue', async () => {
  const {user, services} = await expireSessionInEditor();

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  expect([...services.storage.entries.values()].join()).toMatch('Unsaved text');
});
