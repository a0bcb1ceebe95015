import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import type {BillingOutcome} from '../../store/pro/purchaseThunks';

const NOTICE_PROPS = {
  pending: {icon: 'clock-outline', tone: 'accent'},
  unconfirmed: {icon: 'shield-check-outline', tone: 'accent'},
  nothingToRestore: {icon: 'information-outline', tone: 'primary'},
  otherAccount: {icon: 'account-alert-outline', tone: 'error'},
  unavailable: {icon: 'store-alert-outline', tone: 'error'},
  failed: {icon: 'alert-circle-outline', tone: 'error'},
  refused: {icon: 'alert-circle-outline', tone: 'error'},
} as const;

interface OutcomeNoticeProps {
  outcome: BillingOutcome | null;
}

export function OutcomeNotice({outcome}: OutcomeNoticeProps): ReactNode {
  const {t} = useTranslation();

  if (outcome === null || outcome === 'cancelled' || outcome === 'unlocked') {
    return null;
  }

  return (
    <Notice
      {...NOTICE_PROPS[outcome]}
      title={t(`pro.outcomes.${outcome}.title`)}
      message={t(`pro.outcomes.${outcome}.message`)}
    />
  );
}
