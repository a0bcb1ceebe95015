import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {InsightStatus} from '../../api/models';
import {Skeleton} from '../../components/Skeleton';
import {StatusCard} from '../../components/StatusCard';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectTodayInsights} from '../../store/today/selectors';
import {InsightCards} from './InsightCards';
import {InsightTeaser} from './InsightTeaser';

interface InsightsByStatusProps {
  status: Exclude<InsightStatus, 'failed'>;
}

export function InsightsByStatus({status}: InsightsByStatusProps): ReactNode {
  const {t} = useTranslation();
  const insights = useAppSelector(selectTodayInsights);
  const isOnline = useAppSelector(selectIsOnline);

  switch (status) {
    case 'ready':
      return <InsightCards insights={insights} />;
    case 'locked':
      return <InsightTeaser reason="locked" />;
    case 'consent_required':
      return <InsightTeaser reason="consentRequired" />;
    case 'too_few_tips':
      return (
        <StatusCard
          icon="lightbulb-on-outline"
          title={t('today.insights.tooFewTips.title')}
          message={t('today.insights.tooFewTips.message')}
        />
      );
    case 'pending':
      return (
        <StatusCard
          icon="timer-sand"
          title={t('today.insights.pending.title')}
          message={t(
            isOnline
              ? 'today.insights.pending.message'
              : 'today.insights.pending.offlineMessage',
          )}>
          <Skeleton width="60%" />
          <Skeleton />
          <Skeleton width="85%" />
        </StatusCard>
      );
  }
}
