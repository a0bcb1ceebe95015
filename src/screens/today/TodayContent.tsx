import type {ReactNode} from 'react';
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
import {TodayError} from './TodayError';

export function TodayContent(): ReactNode {
  const status = useAppSelector(selectTodayStatus);
  const tips = useAppSelector(selectTodayTips);
  const insightStatus = useAppSelector(selectInsightStatus);

  if (status === 'loading') {
    return <TipCardSkeletons />;
  }
  if (status === 'error') {
    return <TodayError />;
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
