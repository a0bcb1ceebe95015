import axios from 'axios';
import dayjs from 'dayjs';
import {v4 as createUuid} from 'uuid';
import {
  PRODUCT_IDS,
  type Billing,
  type Product,
  type PurchaseResult,
  type Transaction,
} from '../src/services/Billing';
import type {KeyValueStorage} from '../src/services/KeyValueStorage';
import type {Unsubscribe} from '../src/services/Unsubscribe';

const STORAGE_KEY = 'fake-billing-purchases';
const TRIAL_DAYS = 7;
const PRODUCTS: Omit<Product, 'trialDays'>[] = [
  {
    productId: PRODUCT_IDS.month,
    period: 'month',
    displayPrice: '$3.99',
    priceMicros: 3_990_000,
  },
  {
    productId: PRODUCT_IDS.year,
    period: 'year',
    displayPrice: '$29.99',
    priceMicros: 29_990_000,
  },
];

export type PurchaseOutcome = PurchaseResult['status'] | 'failed';

/** Serialized, this is the receipt that server/dev/fake_receipt_verifier.py reads. */
interface FakePurchase {
  transactionId: string;
  productId: string;
  userId: string;
  expiresAt: string;
  inTrial: boolean;
  status: 'pending' | 'unfinished' | 'finished';
}

interface FakeBillingOptions {
  apiUrl: string;
  storage: KeyValueStorage;
}

/** A billing platform with one customer, whose first purchase has a trial. */
export class FakeBilling implements Billing {
  purchaseOutcome: PurchaseOutcome = 'purchased';
  isAvailable = true;
  /** The `productId` of each `openSubscriptionManagement` call. */
  readonly managedProductIds: string[] = [];
  private readonly listeners = new Set<(transaction: Transaction) => void>();
  private readonly options: FakeBillingOptions;

  constructor(options: FakeBillingOptions) {
    this.options = options;
  }

  async getProducts(): Promise<Product[]> {
    this.assertAvailable();
    const purchases = await this.loadPurchases();
    const trialDays = purchases.every(isPending) ? TRIAL_DAYS : null;
    return PRODUCTS.map(product => ({...product, trialDays}));
  }

  async purchaseProduct(
    productId: string,
    userId: string,
  ): Promise<PurchaseResult> {
    const products = await this.getProducts();
    const product = products.find(item => item.productId === productId);
    if (!product) {
      throw new Error(`Unknown productId: ${productId}`);
    }
    if (this.purchaseOutcome === 'failed') {
      throw new Error('FakeBilling.purchaseOutcome is "failed"');
    }
    if (this.purchaseOutcome === 'cancelled') {
      return {status: 'cancelled'};
    }
    const expiry = product.trialDays
      ? dayjs().add(product.trialDays, 'day')
      : dayjs().add(1, product.period);
    const purchase: FakePurchase = {
      transactionId: createUuid(),
      productId,
      userId,
      expiresAt: expiry.toISOString(),
      inTrial: product.trialDays !== null,
      status: this.purchaseOutcome === 'pending' ? 'pending' : 'unfinished',
    };
    await this.savePurchases([...(await this.loadPurchases()), purchase]);
    return isPending(purchase)
      ? {status: 'pending'}
      : {status: 'purchased', transaction: toTransaction(purchase)};
  }

  async restorePurchases(): Promise<Transaction[]> {
    return this.findTransactions(isActive);
  }

  async getCurrentEntitlement(): Promise<Transaction | null> {
    return (await this.findTransactions(isActive)).pop() ?? null;
  }

  async getUnfinishedTransactions(): Promise<Transaction[]> {
    return this.findTransactions(({status}) => status === 'unfinished');
  }

  async finishTransaction(transactionId: string): Promise<void> {
    await this.updatePurchases(
      purchase => purchase.transactionId === transactionId,
      {status: 'finished'},
    );
  }

  addTransactionListener(
    listener: (transaction: Transaction) => void,
  ): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  async openSubscriptionManagement(productId: string): Promise<void> {
    this.assertAvailable();
    this.managedProductIds.push(productId);
  }

  /** Completes the pending purchases, as a parent's approval would. */
  async approvePendingPurchases(): Promise<void> {
    const approvedPurchases = await this.updatePurchases(isPending, {
      status: 'unfinished',
    });
    for (const purchase of approvedPurchases) {
      this.listeners.forEach(listener => listener(toTransaction(purchase)));
    }
  }

  /** Ends the trial or subscription of `accessToken`'s user, here and on the dev server. */
  async expireSubscription(accessToken: string): Promise<void> {
    await this.updatePurchases(isActive, {expiresAt: dayjs().toISOString()});
    await axios.post(`${this.options.apiUrl}/dev/subscriptions/expire`, null, {
      headers: {Authorization: `Bearer ${accessToken}`},
    });
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('FakeBilling.isAvailable is false');
    }
  }

  private async findTransactions(
    predicate: (purchase: FakePurchase) => boolean,
  ): Promise<Transaction[]> {
    this.assertAvailable();
    return (await this.loadPurchases()).filter(predicate).map(toTransaction);
  }

  private async updatePurchases(
    predicate: (purchase: FakePurchase) => boolean,
    changes: Partial<FakePurchase>,
  ): Promise<FakePurchase[]> {
    const purchases = await this.loadPurchases();
    const matches = purchases.filter(predicate);
    matches.forEach(purchase => Object.assign(purchase, changes));
    await this.savePurchases(purchases);
    return matches;
  }

  private async loadPurchases(): Promise<FakePurchase[]> {
    const entries = await this.options.storage.getMany([STORAGE_KEY]);
    return JSON.parse(entries[STORAGE_KEY] ?? '[]');
  }

  private savePurchases(purchases: FakePurchase[]): Promise<void> {
    return this.options.storage.setMany({
      [STORAGE_KEY]: JSON.stringify(purchases),
    });
  }
}

function isPending(purchase: FakePurchase): boolean {
  return purchase.status === 'pending';
}

function isActive(purchase: FakePurchase): boolean {
  return !isPending(purchase) && dayjs().isBefore(purchase.expiresAt);
}

function toTransaction(purchase: FakePurchase): Transaction {
  return {
    transactionId: purchase.transactionId,
    productId: purchase.productId,
    billingPlatform: 'app_store',
    receipt: JSON.stringify(purchase),
  };
}
