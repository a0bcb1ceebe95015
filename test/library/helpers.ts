import {act, screen, userEvent} from '@testing-library/react-native';
import type {AppStore} from '../../src/store/createAppStore';
import {syncNow} from '../../src/store/sync/thunks';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function syncStore(store: AppStore) {
  await act(() => store.dispatch(syncNow()));
}

export function getTextsByTestId(testId: string) {
  return screen.queryAllByTestId(testId).map(element => element.props.children);
}
