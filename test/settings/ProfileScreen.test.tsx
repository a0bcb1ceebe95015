import {act, screen, userEvent} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

async function saveForm() {
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  await screen.findByText('Profile saved');
}

it('shows the saved name in Settings', async () => {
  const {user} = await renderApp({initialRoute: 'Settings'});
  await user.press(screen.getByRole('button', {name: /^Edit profile/}));
  await user.paste(screen.getByLabelText('Name'), 'Renamed Reader');

  await saveForm();

  expect(
    screen.getByRole('button', {name: /^Edit profile, Renamed Reader/}),
  ).toBeVisible();
});

it('adds a typed interest with the return key', async () => {
  const {user} = await renderApp({initialRoute: 'Profile'});

  await user.type(screen.getByLabelText('Interests'), 'Chess', {
    submitEditing: true,
  });

  expect(screen.getByRole('button', {name: 'Remove Chess'})).toBeVisible();
  expect(screen.getByLabelText('Interests')).toHaveDisplayValue('');
});

it.each([
  ['Add Health', ['Chess', 'Health']],
  ['Remove Chess', []],
])(
  'saves the interests after the chip "%s" is pressed',
  async (chipName, expectedInterests) => {
    const {user, account} = await renderApp({
      initialRoute: 'Profile',
      profile: {interests: ['Chess']},
    });
    await user.press(screen.getByRole('button', {name: chipName}));

    await saveForm();

    expect(account.profile.interests).toEqual(expectedInterests);
  },
);

it('keeps the text of an interest that exceeds the limit', async () => {
  const {user} = await renderApp({
    initialRoute: 'Profile',
    profile: {interests: [...'abcdefghij']},
  });
  await user.paste(screen.getByLabelText('Interests'), 'Chess');

  await user.press(screen.getByRole('button', {name: 'Add interest'}));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 10 interests/);
  expect(screen.getByLabelText('Interests')).toHaveDisplayValue('Chess');
});

it('asks before leaving an edited form', async () => {
  const {user, navigation} = await renderApp({initialRoute: 'Profile'});
  await user.press(screen.getByRole('button', {name: 'Add Health'}));

  await act(async () => navigation.goBack());

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('disables Save while offline', async () => {
  await renderApp({initialRoute: 'Profile', isOnline: false});

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('keeps a field that another device changed while the form was open', async () => {
  const {user, account} = await renderApp({initialRoute: 'Profile'});
  account.profile = {...account.profile, interests: ['Chess']};
  await user.paste(screen.getByLabelText('Occupation'), 'Nurse');

  await saveForm();

  expect(account.profile).toMatchObject({
    occupation: 'Nurse',
    interests: ['Chess'],
  });
});
