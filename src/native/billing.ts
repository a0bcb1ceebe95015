import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import {Platform} from 'react-native';
import {
  PRODUCT_IDS,
  type Billing,
  type Product,
  type Transaction,
} from '../services/Billing';
import NativeBilling, {
  type Offer,
  type PlatformTransaction,
} from './specs/NativeBilling';

dayjs.extend(duration);

const PERIODS = ['month', 'year'] as const;

export const billing: Billing = {
  async getProducts() {
    const offers = await NativeBilling.getOffers(Object.values(PRODUCT_IDS));
    return PERIODS.map(period =>
      toProduct(selectOffer(offers, PRODUCT_IDS[period]), period),
    );
  },

  async purchaseProduct(productId, userId) {
    const {offerToken} = selectOffer(
      await NativeBilling.getOffers([productId]),
      productId,
    );
    const response = await NativeBilling.purchaseOffer(
      productId,
      offerToken,
      userId,
    );
    const {status} = response;
    if (status === 'pending' || status === 'cancelled') {
      return {status};
    }
    const transaction =
      response.transaction ?? (await findActiveTransaction(productId));
    if (!transaction) {
      throw new Error(
        `Purchase of ${productId} has status ${status} but no transaction`,
      );
    }
    return {status: 'purchased', transaction: toTransaction(transaction)};
  },

  async restorePurchases() {
    await NativeBilling.syncTransactions();
    return (await NativeBilling.getActiveTransactions()).map(toTransaction);
  },

  async getCurrentEntitlement() {
    const [transaction] = await NativeBilling.getActiveTransactions();
    return transaction ? toTransaction(transaction) : null;
  },

  async getUnfinishedTransactions() {
    return (await NativeBilling.getUnfinishedTransactions()).map(toTransaction);
  },

  finishTransaction: transactionId =>
    NativeBilling.finishTransaction(transactionId),

  addTransactionListener(listener) {
    const subscription = NativeBilling.onTransaction(transaction =>
      listener(toTransaction(transaction)),
    );
    return () => subscription.remove();
  },

  openSubscriptionManagement: productId =>
    NativeBilling.openSubscriptionManagement(productId),
};

/** Returns the trial if the user is eligible for one, and otherwise the base plan. */
function selectOffer(offers: Offer[], productId: string): Offer {
  const productOffers = offers.filter(offer => offer.productId === productId);
  if (productOffers.length === 0) {
    throw new Error(`The billing platform has no offer for ${productId}`);
  }
  return (
    productOffers.find(offer => getTrialDays(offer) !== null) ??
    productOffers.find(offer => offer.pricingPhases.length === 1) ??
    productOffers[0]
  );
}

function getTrialDays({pricingPhases: [firstPhase]}: Offer): number | null {
  return firstPhase.priceMicros === 0
    ? Math.floor(dayjs.duration(firstPhase.period).asDays())
    : null;
}

async function findActiveTransaction(
  productId: string,
): Promise<PlatformTransaction | undefined> {
  const transactions = await NativeBilling.getActiveTransactions();
  return transactions.find(transaction => transaction.productId === productId);
}

function toProduct(offer: Offer, period: Product['period']): Product {
  const recurringPhase = offer.pricingPhases[offer.pricingPhases.length - 1];
  return {
    productId: offer.productId,
    period,
    displayPrice: recurringPhase.displayPrice,
    priceMicros: recurringPhase.priceMicros,
    trialDays: getTrialDays(offer),
  };
}

function toTransaction(transaction: PlatformTransaction): Transaction {
  return {
    ...transaction,
    billingPlatform: Platform.OS === 'ios' ? 'app_store' : 'play_store',
  };
}
