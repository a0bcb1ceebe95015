import {screen} from '@testing-library/react-native';
import type {Handler} from '../support/api/types';
import {renderApp} from '../support/renderApp';

const TEXTS = ['Own less.', 'Walk daily.', 'Read slowly.'];
export const SUCCESS_RESPONSE = {status: 200, body: {candidates: TEXTS}};

export function renderCandidates(
  handler: Handler = () => SUCCESS_RESPONSE,
  options = {},
) {
  return renderApp({
    plan: 'pro',
    ...options,
    seed: ({api, account}) => {
      api.addHandler('POST', '/candidates', handler);
      return account.addBook({title: 'Walden', author: 'Henry David Thoreau'});
    },
    initialRoute: 'CandidateTips',
    params: book => ({bookId: book.id}),
  });
}

export function findButton(name: string) {
  return screen.findByRole('button', {name});
}
