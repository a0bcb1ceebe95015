import {act, screen, waitFor} from '@testing-library/react-native';
import type {FakeAccount} from '../support/api/FakeApi';
import {findButton, renderCandidates} from './candidateSupport';

function getSavedTips(account: FakeAccount) {
  return [...account.tips.values()].map(({text, source}) => ({text, source}));
}

async function renderWithEditedText(text: string) {
  const app = await renderCandidates();
  await app.user.press(await findButton('Edit suggestion 1'));
  await app.user.paste(await screen.findByLabelText('Suggestion 1'), text);
  return app;
}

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
