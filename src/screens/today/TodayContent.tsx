import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsSyncing} from '../../store/sync/selectors';
import {syncNow} from '../../store/sync/thunks';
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
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectTodayStatus);
  const tips = useAppSelector(selectTodayTips);
  const insightStatus = useAppSelector(selectInsightStatus);
  const isRetrying = useAppSelector(
    state => status === 'error' && selectIsSyncing(state),
  );

  if (status === 'loading') {
    return <TipCardSkeletons />;
  }
  if (status === 'error') {
    return (
      <StateView
        icon="cloud-off-outline"
        title={t('today.error.title')}
        message={t('today.error.message')}>
        <Button
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={() => dispatch(syncNow())}
        />
      </StateView>
    );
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
