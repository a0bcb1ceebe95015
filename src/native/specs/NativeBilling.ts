import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type PricingPhase = {
  displayPrice: string;
  priceMicros: number;
  /** ISO 8601 duration of one billing period, such as `P1W`. */
  period: string;
};

export type Offer = {
  productId: string;
  /** Empty on iOS, where StoreKit selects the offer. */
  offerToken: string;
  /** In billing order. The last phase recurs. */
  pricingPhases: PricingPhase[];
};

export type PlatformTransaction = {
  transactionId: string;
  productId: string;
  receipt: string;
};

export type PurchaseResponse = {
  /** `purchased`, `pending`, `cancelled` or, on Android, `already_owned`. */
  status: string;
  transaction?: PlatformTransaction;
};

/** No method or event reports a transaction whose payment is pending. */
export interface Spec extends TurboModule {
  /** Returns only the offers for which the user is eligible. */
  getOffers(productIds: string[]): Promise<Offer[]>;
  purchaseOffer(
    productId: string,
    offerToken: string,
    userId: string,
  ): Promise<PurchaseResponse>;
  /** Refreshes the device's transactions. Prompts for credentials on iOS. */
  syncTransactions(): Promise<void>;
  getActiveTransactions(): Promise<PlatformTransaction[]>;
  getUnfinishedTransactions(): Promise<PlatformTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  openSubscriptionManagement(productId: string): Promise<void>;
  readonly onTransaction: CodegenTypes.EventEmitter<PlatformTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DawnleafBilling');
