import {act, screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse, type FakeAccount} from '../support/api/FakeApi';
import type {Handler} from '../support/api/types';
import {renderApp} from '../support/renderApp';

const TEXTS = ['Own less.', 'Walk daily.', 'Read slowly.'];
const SUCCESS_RESPONSE = {status: 200, body: {candidates: TEXTS}};

function renderCandidates(
  handler: Handler = () => SUCCESS_RESPONSE,
  {isOnline = true} = {},
) {
  return renderApp({
    plan: 'pro',
    isOnline,
    seed: ({api, account}) => {
      api.addHandler('POST', '/candidates', handler);
      return account.addBook({title: 'Walden', author: 'Henry David Thoreau'});
    },
    initialRoute: 'CandidateTips',
    params: book => ({bookId: book.id}),
  });
}

function findButton(name: string) {
  return screen.findByRole('button', {name});
}

function getSavedTips(account: FakeAccount) {
  return [...account.tips.values()].map(({text, source}) => ({text, source}));
}

async function renderWithEditedText(text: string) {
  const app = await renderCandidates();
  await app.user.press(await findButton('Edit suggestion 1'));
  await app.user.paste(await screen.findByLabelText('Suggestion 1'), text);
  return app;
}

describe('generation', () => {
  it('sends one request with the title and author', async () => {
    const {api} = await renderCandidates();

    await screen.findAllByRole('checkbox');

    expect(
      api.requests
        .filter(({path}) => path === '/candidates')
        .map(({body}) => body),
    ).toEqual([{title: 'Walden', author: 'Henry David Thoreau'}]);
  });

  it('shows progress until the response arrives', async () => {
    let sendResponse = () => {};
    const response = new Promise<typeof SUCCESS_RESPONSE>(resolve => {
      sendResponse = () => resolve(SUCCESS_RESPONSE);
    });
    await renderCandidates(() => response);
    expect(screen.getByRole('progressbar')).toBeVisible();

    sendResponse();

    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });

  it('generates again on Retry', async () => {
    const handler = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(502, 'generation_failed'))
      .mockReturnValue(SUCCESS_RESPONSE);
    const {user} = await renderCandidates(handler);

    await user.press(await findButton('Retry'));

    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });

  it('opens the tip editor for the book on Write my own', async () => {
    const {user, navigation, seeded} = await renderCandidates(() =>
      createErrorResponse(502, 'generation_failed'),
    );

    await user.press(await findButton('Write my own'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TipEditor',
      params: {bookId: seeded.id},
    });
  });

  it.each([
    [422, 'unknown_book', 'We don’t know this book'],
    [409, 'no_new_candidates', 'Nothing new to suggest'],
    [429, 'generation_limit_reached', 'Daily limit reached'],
    [500, 'internal_error', 'We couldn’t suggest tips'],
  ])('explains the response %d %s', async (status, code, expectedTitle) => {
    await renderCandidates(() => createErrorResponse(status, code));

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it('starts when the device reconnects', async () => {
    const {setOnline} = await renderCandidates(undefined, {isOnline: false});
    await screen.findByText(/Suggestions need a connection/);

    await setOnline(true);

    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });
});

describe('review', () => {
  it('saves only the selected candidates, as generated tips', async () => {
    const {user, account} = await renderCandidates();
    await user.press(
      await screen.findByRole('checkbox', {name: 'Walk daily.'}),
    );

    await user.press(await findButton('Save selected (1)'));

    await waitFor(() =>
      expect(getSavedTips(account)).toEqual([
        {text: 'Walk daily.', source: 'generated'},
      ]),
    );
  });

  it('disables saving while nothing is selected', async () => {
    await renderCandidates();

    expect(await findButton('Save selected (0)')).toBeDisabled();
  });

  it('selects every candidate on Select all', async () => {
    const {user} = await renderCandidates();

    await user.press(await findButton('Select all'));

    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(3);
  });

  it('clears the selection on Select none', async () => {
    const {user} = await renderCandidates();
    await user.press(await findButton('Select all'));

    await user.press(await findButton('Select none'));

    expect(screen.getAllByRole('checkbox', {checked: false})).toHaveLength(3);
  });

  it('saves the trimmed text of an open editor', async () => {
    const {user, account} = await renderWithEditedText(' Own much less. ');

    await user.press(await findButton('Save selected (1)'));

    await waitFor(() =>
      expect(getSavedTips(account)).toEqual([
        {text: 'Own much less.', source: 'generated'},
      ]),
    );
  });

  it('shows the edited text as selected after Done', async () => {
    const {user} = await renderWithEditedText('Own much less.');

    await user.press(await findButton('Done'));

    expect(
      await screen.findByRole('checkbox', {name: 'Own much less.'}),
    ).toBeChecked();
  });

  it.each([
    ['Write a tip first', ' '],
    ['Shorten this by 1 character', 'a'.repeat(281)],
  ])('refuses to save with the message "%s"', async (expectedMessage, text) => {
    const {user, navigation} = await renderWithEditedText(text);

    await user.press(await findButton('Save selected (1)'));

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(navigation.getCurrentRoute()?.name).toBe('CandidateTips');
  });

  it('keeps the candidates when the device goes offline', async () => {
    const {setOnline} = await renderCandidates();
    await screen.findAllByRole('checkbox');

    await setOnline(false);

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('keeps the selection when the storage write fails', async () => {
    const {user, services} = await renderCandidates();
    await user.press(await findButton('Select all'));
    jest
      .spyOn(services.storage, 'setMany')
      .mockRejectedValue(new Error('Storage is full'));

    await user.press(await findButton('Save selected (3)'));

    expect(
      await screen.findByText(/Couldn’t save on this phone/),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(3);
  });

  it('asks before discarding an edit', async () => {
    const {navigation} = await renderWithEditedText('Own much less.');

    act(() => navigation.goBack());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
