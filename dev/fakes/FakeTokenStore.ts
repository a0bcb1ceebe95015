import type {Tokens, TokenStore} from '../../src/services/TokenStore';
import {createObservableValue} from './ObservableValue';

export class FakeTokenStore implements TokenStore {
  readonly tokens = createObservableValue<Tokens | null>(null);

  async loadTokens(): Promise<Tokens | null> {
    return this.tokens.getValue();
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    this.tokens.setValue(tokens);
  }

  async clearTokens(): Promise<void> {
    this.tokens.setValue(null);
  }
}
