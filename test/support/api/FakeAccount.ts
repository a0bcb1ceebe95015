import {v4 as createUuid} from 'uuid';
import type {TombstoneRead} from '../../../src/api/generated';
import type {
  Book,
  DailySelection,
  DeviceRegistration,
  Entitlement,
  Insight,
  InsightStatus,
  Profile,
  Tip,
} from '../../../src/api/models';
import type {FakeWebSocket} from './network';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

export interface AccountOptions {
  email?: string;
  password?: string;
  plan?: 'free' | 'pro';
  profile?: Partial<Profile>;
}

export function createEntitlement(
  plan: 'free' | 'pro',
  fields: Partial<Entitlement> = {},
): Entitlement {
  const isPro = plan === 'pro';
  return {
    plan,
    productId: isPro ? 'app.dawnleaf.pro.monthly' : null,
    billingPlatform: isPro ? 'app_store' : null,
    expiresAt: isPro ? new Date(Date.now() + MONTH_MS).toISOString() : null,
    inTrial: false,
    willRenew: isPro,
    ...fields,
  };
}

/** One user's rows on the fake server. */
export class FakeAccount {
  password: string;
  profile: Profile;
  entitlement: Entitlement;
  insights: Insight[] = [];
  /** If null, the status follows from the plan, the consent, the tips and `insights`. */
  insightStatus: InsightStatus | null = null;
  readonly books = new Map<string, Book>();
  readonly tips = new Map<string, Tip>();
  readonly tombstones = new Map<string, TombstoneRead>();
  readonly selections = new Map<string, DailySelection>();
  readonly devices = new Map<string, DeviceRegistration>();
  readonly idempotencyKeys = new Set<string>();
  readonly sockets: FakeWebSocket[] = [];
  syncVersion = 0;

  constructor({
    email = 'reader@example.com',
    password = 'correct-password',
    plan = 'free',
    profile,
  }: AccountOptions) {
    const createdAt = new Date().toISOString();
    const hasAiConsent =
      profile?.hasAiConsent ??
      (profile?.aiConsentAt === undefined
        ? plan === 'pro'
        : profile.aiConsentAt !== null);
    this.password = password;
    this.entitlement = createEntitlement(plan);
    this.profile = {
      id: createUuid(),
      email,
      name: 'Test Reader',
      dateOfBirth: '1990-04-12',
      occupation: null,
      interests: [],
      timezone: 'UTC',
      reminderTime: '08:00',
      hasAiConsent,
      aiConsentAt: hasAiConsent ? createdAt : null,
      isProfileComplete:
        profile?.name !== null && profile?.dateOfBirth !== null,
      createdAt,
      ...profile,
    };
  }

  addBook({id = createUuid(), ...fields}: Partial<Book> = {}): Book {
    return this.writeRow(this.books, {
      id,
      title: 'Walden',
      author: null,
      status: 'reading',
      startedOn: null,
      finishedOn: null,
      isPaused: false,
      createdAt: new Date().toISOString(),
      ...fields,
    });
  }

  addTip({id = createUuid(), ...fields}: Partial<Tip> & {bookId: string}): Tip {
    return this.writeRow(this.tips, {
      id,
      text: `Tip ${this.tips.size + 1}`,
      source: 'user',
      highlightText: null,
      note: null,
      sourceLocation: null,
      isFavorite: false,
      isHidden: false,
      lastShownOn: null,
      shownCount: 0,
      createdAt: new Date().toISOString(),
      ...fields,
    });
  }

  patchBook(id: string, fields: Partial<Book>): Book {
    return this.writeRow(this.books, {id, ...fields});
  }

  patchTip(id: string, fields: Partial<Tip>): Tip {
    return this.writeRow(this.tips, {id, ...fields});
  }

  removeBook(id: string) {
    [...this.tips.values()]
      .filter(tip => tip.bookId === id)
      .forEach(tip => this.removeTip(tip.id));
    this.books.delete(id);
    this.tombstones.set(id, {
      id,
      entityType: 'book',
      syncVersion: ++this.syncVersion,
    });
  }

  removeTip(id: string) {
    this.tips.delete(id);
    this.tombstones.set(id, {
      id,
      entityType: 'tip',
      syncVersion: ++this.syncVersion,
    });
  }

  getLocalDate(): string {
    return new Date().toLocaleDateString('sv-SE', {
      timeZone: this.profile.timezone,
    });
  }

  getOpenSockets(): FakeWebSocket[] {
    return this.sockets.filter(socket => !socket.isClosed);
  }

  /** Sends `changed` to the account's connected devices. */
  notifyChange() {
    this.getOpenSockets().forEach(socket => socket.emitMessage('changed'));
  }

  private writeRow<Row extends Book | Tip>(
    rows: Map<string, Row>,
    fields: Partial<Row> & {id: string},
  ): Row {
    const updatedAt = new Date().toISOString();
    const row = {
      ...rows.get(fields.id),
      updatedAt,
      ...fields,
      syncVersion: ++this.syncVersion,
    } as Row;
    rows.set(row.id, row);
    return row;
  }
}
