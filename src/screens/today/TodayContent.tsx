import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SyncErrorView} from '../../components/SyncErrorView';
import {useAppSelector} from '../../store/hooks';
import {
  selectInsightStatus,
  selectTodayStatus,
  selectTodayTips,
} from '../../store/today/selectors';
import {DailyTips} from './DailyTips';
import {DayCompletion} from './DayCompletion';
import {EmptyToday} from './EmptyToday';
import {InsightsByStatus} from './InsightsByStatus';
import {InsightSection} from './InsightSection';
import {TipCardSkeletons} from './TipCardSkeletons';

export function TodayContent(): ReactNode {
  const {t} = useTranslation();
  const status = useAppSelector(selectTodayStatus);
  const tips = useAppSelector(selectTodayTips);
  const insightStatus = useAppSelector(selectInsightStatus);

  if (status === 'loading') {
    return <TipCardSkeletons />;
  }
  if (status === 'error') {
    return <SyncErrorView title={t('today.loadFailed')} />;
  }
  if (tips.length === 0) {
    return <EmptyToday />;
  }

  return (
    <>
      <DailyTips tips={tips} />
      <DayCompletion />
      {insightStatus !== 'failed' && (
        <InsightSection>
          <InsightsByStatus status={insightStatus} />
        </InsightSection>
      )}
    </>
  );
}
