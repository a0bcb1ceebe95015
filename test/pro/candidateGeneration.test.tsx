import {act, screen} from '@testing-library/react-native';
import {createEntitlement, createErrorResponse} from '../support/api/FakeApi';
import {
  findButton,
  renderCandidates,
  SUCCESS_RESPONSE,
} from './candidateSupport';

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

  it('explains an unreachable server', async () => {
    await renderCandidates(() => null);

    expect(await screen.findByText("Can't reach the server")).toBeVisible();
  });

  it.each([
    ['See plans', 'Paywall', {plan: 'free'}],
    ['Turn on AI features', 'AiConsent', {profile: {hasAiConsent: false}}],
  ])('offers "%s", which opens %s', async (label, expectedRoute, options) => {
    const {user, navigation} = await renderCandidates(undefined, options);

    await user.press(await findButton(label));

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  });

  it('replaces a failure with the Pro notice when Pro ends', async () => {
    const {account} = await renderCandidates(() => null);
    await findButton('Retry');

    account.entitlement = createEntitlement('free');
    await act(async () => account.notifyChange());

    expect(await screen.findByText('Suggestions need Pro')).toBeVisible();
  });

  it('starts once the user consents', async () => {
    const {user} = await renderCandidates(undefined, {
      profile: {hasAiConsent: false},
    });
    await user.press(await findButton('Turn on AI features'));

    await user.press(await findButton('Allow'));

    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });

  it('leads to the library after another device deletes the book', async () => {
    const {user, account, navigation, seeded} = await renderCandidates();
    account.removeBook(seeded.id);
    await act(async () => account.notifyChange());

    await user.press(await findButton('Back to library'));

    expect(navigation.getCurrentRoute()?.name).toBe('Library');
  });

  it('starts when the device reconnects', async () => {
    const {setOnline} = await renderCandidates(undefined, {isOnline: false});
    await screen.findByText(/Suggestions need a connection/);

    await setOnline(true);

    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });
});
