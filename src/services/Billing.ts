import type {Unsubscribe} from './Unsubscribe';

export const PRODUCT_IDS = {
  month: 'app.dawnleaf.pro.monthly',
  year: 'app.dawnleaf.pro.yearly',
} as const;

export interface Product {
  productId: string;
  period: keyof typeof PRODUCT_IDS;
  /** Recurring price, localized by the billing platform. */
  displayPrice: string;
  /** Recurring price in millionths of the currency unit. */
  priceMicros: number;
  /** Null if the product has no trial or the user is not eligible for it. */
  trialDays: number | null;
}

export interface Transaction {
  transactionId: string;
  productId: string;
  billingPlatform: 'app_store' | 'play_store';
  /** Signed transaction (App Store) or purchase token (Play Store). */
  receipt: string;
}

export type PurchaseResult =
  | {status: 'purchased'; transaction: Transaction}
  | {status: 'pending'}
  | {status: 'cancelled'};

/** Each method rejects when the billing platform fails or is unavailable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** `userId` is stored in the purchase, which binds it to that account. */
  purchaseProduct(productId: string, userId: string): Promise<PurchaseResult>;
  /** Returns the active subscriptions. It may prompt, so call it only on a user action. */
  restorePurchases(): Promise<Transaction[]>;
  /** Returns the active subscription without prompting. */
  getCurrentEntitlement(): Promise<Transaction | null>;
  getUnfinishedTransactions(): Promise<Transaction[]>;
  /** Call only after the server has stored the transaction. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports transactions that complete outside `purchaseProduct`. */
  addTransactionListener(
    listener: (transaction: Transaction) => void,
  ): Unsubscribe;
  openSubscriptionManagement(productId: string): Promise<void>;
}
