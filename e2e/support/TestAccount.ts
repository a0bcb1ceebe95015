import {randomUUID} from 'node:crypto';
import type {APIRequestContext} from '@playwright/test';
import type {Book, Profile, Tip} from '../../src/api/models';
import type {Tokens} from '../../src/services/TokenStore';
import {TIME_ZONE} from '../../test/support/timeZone';
import {API_URL} from './addresses';

const DEFAULT_PROFILE = {
  name: 'Reader',
  dateOfBirth: '1990-04-12',
  timezone: TIME_ZONE,
};

export interface AccountOptions {
  plan?: 'free' | 'trial' | 'pro';
  /** Defaults to true for the `trial` and `pro` plans. */
  hasAiConsent?: boolean;
  /** Null leaves the account before onboarding. */
  profile?: Partial<Profile> | null;
}

type TipFields = Partial<Tip> & {text: string};
type BookFields = Partial<Book> & {
  title: string;
  tips?: (string | TipFields)[];
};

export function createUniqueEmail(): string {
  return `reader.${randomUUID().slice(0, 6)}@example.com`;
}

/** A user on the real server, whose data a test arranges and inspects through the API. */
export class TestAccount {
  readonly email = createUniqueEmail();
  readonly password = 'e2e-test-password';
  private accessToken = '';

  constructor(private readonly request: APIRequestContext) {}

  async signUp({
    plan = 'free',
    hasAiConsent = plan !== 'free',
    profile = {},
  }: AccountOptions) {
    const {email, password} = this;
    const tokens = await this.sendRequest('POST', '/auth/signup', {
      email,
      password,
    });
    this.accessToken = tokens.accessToken;
    if (profile !== null) {
      await this.sendRequest('PATCH', '/me', {
        ...DEFAULT_PROFILE,
        ...profile,
        hasAiConsent,
      });
    }
    if (plan !== 'free') {
      await this.sendRequest(
        'POST',
        `/dev/subscriptions?inTrial=${plan === 'trial'}`,
      );
    }
  }

  /** Starts another session, as a new device does. */
  issueTokens(): Promise<Tokens> {
    const {email, password} = this;
    return this.sendRequest('POST', '/auth/signin', {email, password});
  }

  /** Returns the parsed response body. It throws on a 4xx or 5xx status. */
  async sendRequest(method: string, path: string, data?: object) {
    const response = await this.request.fetch(API_URL + path, {
      method,
      data,
      failOnStatusCode: true,
      headers: {
        Authorization: `Bearer ${this.accessToken}`,
        'Idempotency-Key': randomUUID(),
      },
      // Retries only ECONNRESET, which occurs when the server closes an idle connection.
      maxRetries: 1,
    });
    return response.status() === 204 ? null : response.json();
  }

  async addBook({tips = [], ...fields}: BookFields) {
    const bookId = randomUUID();
    await this.sendRequest('PUT', `/books/${bookId}`, {
      status: 'read',
      createdAt: new Date().toISOString(),
      ...fields,
    });
    const tipIds = [];
    for (const tip of tips) {
      tipIds.push(
        await this.addTip({
          bookId,
          ...(typeof tip === 'string' ? {text: tip} : tip),
        }),
      );
    }
    return {bookId, tipIds};
  }

  async addTip(fields: TipFields & {bookId: string}) {
    const tipId = randomUUID();
    await this.sendRequest('PUT', `/tips/${tipId}`, {
      source: 'user',
      createdAt: new Date().toISOString(),
      ...fields,
    });
    return tipId;
  }

  /** Returns the first page of a full pull. */
  getLibrary(): Promise<{books: Book[]; tips: Tip[]}> {
    return this.sendRequest('GET', '/sync');
  }
}
