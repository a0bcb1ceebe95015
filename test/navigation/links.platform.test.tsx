import {act, screen} from '@testing-library/react-native';
import {getLinkAction} from '../../src/navigation/linking';
import {signIn} from '../../src/store/session/thunks';
import {renderApp} from '../support/renderApp';

const SHARED_TEXT = '100% + effort & rest? #1';
const NEW_TIP_URL = `dawnleaf://tips/new?text=${encodeURIComponent(
  SHARED_TEXT,
)}`;

it('opens the link that launched the app', async () => {
  await renderApp({
    seed: ({services}) =>
      jest
        .spyOn(services.links, 'getInitialUrl')
        .mockResolvedValue(NEW_TIP_URL),
  });

  expect(await screen.findByDisplayValue(SHARED_TEXT)).toBeOnTheScreen();
});

it('keeps a link until the user has signed in', async () => {
  const {account, services, store} = await renderApp({isSignedIn: false});
  await act(async () => services.links.emitUrl(NEW_TIP_URL));

  await act(() =>
    store.dispatch(
      signIn({email: account.profile.email, password: account.password}),
    ),
  );

  expect(await screen.findByDisplayValue(SHARED_TEXT)).toBeOnTheScreen();
});

it('returns to Today on a notification tap', async () => {
  const {services, navigation} = await renderApp({initialRoute: 'Export'});

  await act(async () => services.links.emitUrl('dawnleaf://today'));

  expect(navigation.getCurrentRoute()?.name).toBe('Today');
});

it.each([
  'https://example.com/today',
  'dawnleaf://unknown',
  'dawnleaf://',
  'dawnleaf://%E0%A4%A',
])('ignores the URL %s', url => {
  expect(getLinkAction(url)).toBeNull();
});
