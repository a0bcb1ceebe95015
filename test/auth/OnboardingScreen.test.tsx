import {screen, userEvent, waitFor} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {pickDateTime} from '../support/FakeDateTimePicker';
import {renderApp} from '../support/renderApp';

function renderOnboarding() {
  return renderApp({profile: {name: null, dateOfBirth: null}});
}

async function submitProfile(dateOfBirth = '1990-04-12') {
  await userEvent.paste(screen.getByLabelText('Name'), ' Reader ');
  await userEvent.press(screen.getByRole('button', {name: /^Date of birth/}));
  await pickDateTime(dateOfBirth);
  await userEvent.press(
    screen.getByRole('button', {name: 'Save and continue'}),
  );
}

it('saves the profile and opens Today', async () => {
  const {account} = await renderOnboarding();

  await submitProfile();

  await screen.findByRole('heading', {name: 'Add your first book'});
  expect(account.profile).toMatchObject({
    name: 'Reader',
    dateOfBirth: '1990-04-12',
  });
});

it('requests the notification permission after saving', async () => {
  const {services} = await renderOnboarding();
  services.reminders.permission.setValue('undetermined');

  await submitProfile();

  await waitFor(() =>
    expect(services.reminders.permission.getValue()).toBe('granted'),
  );
});

it('marks each missing required field', async () => {
  const {user} = await renderOnboarding();

  await user.press(screen.getByRole('button', {name: 'Save and continue'}));

  expect(await screen.findByText('Enter your name.')).toBeVisible();
  expect(screen.getByText('Choose your date of birth.')).toBeVisible();
});

it('saves nothing for a user under 13', async () => {
  const {account} = await renderOnboarding();

  await submitProfile(dayjs().subtract(12, 'year').format('YYYY-MM-DD'));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'You need to be at least 13 to use Dawnleaf.',
  );
  expect(account.profile.name).toBeNull();
});

it('shows a field error that the server returns', async () => {
  const {api} = await renderOnboarding();
  api.addHandler('PATCH', '/me', () => ({
    status: 422,
    body: {
      code: 'validation_failed',
      message: '',
      fieldErrors: [{field: 'name', code: 'too_long', message: ''}],
    },
  }));

  await submitProfile();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is too long.',
  );
});

it('keeps the input when the server is unreachable', async () => {
  const {api} = await renderOnboarding();
  api.isReachable = false;

  await submitProfile();

  await screen.findByText("Can't reach the server");
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reader');
});
