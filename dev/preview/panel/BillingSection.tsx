import {useEffect, useState} from 'react';
import type {PurchaseOutcome} from '../../FakeBilling';
import type {PreviewServices} from '../services/createPreviewServices';
import {useObservableValue} from '../useObservableValue';
import {ActionButton, SelectRow, SwitchRow} from './controls';

const PURCHASE_OUTCOMES: PurchaseOutcome[] = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
];

export function BillingSection({services}: {services: PreviewServices}) {
  const {billing, tokenStore} = services;
  const tokens = useObservableValue(tokenStore.tokens);
  const [isAvailable, setIsAvailable] = useState(billing.isAvailable);
  const [outcome, setOutcome] = useState(billing.purchaseOutcome);

  useEffect(() => {
    billing.isAvailable = isAvailable;
    billing.purchaseOutcome = outcome;
  }, [billing, isAvailable, outcome]);

  return (
    <section>
      <h2>App store</h2>
      <SwitchRow
        label="Store available"
        value={isAvailable}
        onChange={setIsAvailable}
      />
      <SelectRow
        label="Purchase outcome"
        options={PURCHASE_OUTCOMES}
        value={outcome}
        onChange={setOutcome}
      />
      <div className="row">
        Pending purchase
        <ActionButton
          label="Approve"
          onClick={() => billing.approvePendingPurchases()}
        />
      </div>
      {tokens && (
        <div className="row">
          Trial or subscription
          <ActionButton
            label="Expire"
            onClick={() => billing.expireSubscription(tokens.accessToken)}
          />
        </div>
      )}
    </section>
  );
}
