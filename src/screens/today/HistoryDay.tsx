import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusCard} from '../../components/StatusCard';
import {TipCard} from '../../components/tips/TipCard';
import {
  selectInsightsByDate,
  selectTipsByDate,
} from '../../store/history/selectors';
import {useAppSelector} from '../../store/hooks';
import {InsightCards} from './InsightCards';
import {InsightSection} from './InsightSection';
import {TipCardSkeletons} from './TipCardSkeletons';

interface HistoryDayProps {
  date: string;
  isLoading: boolean;
}

export function HistoryDay({date, isLoading}: HistoryDayProps): ReactNode {
  const {t} = useTranslation();
  const tips = useAppSelector(state => selectTipsByDate(state, date));
  const insights = useAppSelector(state => selectInsightsByDate(state, date));

  if (tips.length === 0 && insights.length === 0) {
    return isLoading ? (
      <TipCardSkeletons />
    ) : (
      <StatusCard
        icon="calendar-blank-outline"
        title={t('today.history.emptyDay.title')}
        message={t('today.history.emptyDay.message')}
      />
    );
  }

  return (
    <>
      {tips.map(({tip, book}) => (
        <TipCard key={tip.id} tip={tip} book={book} />
      ))}
      {insights.length > 0 && (
        <InsightSection>
          <InsightCards insights={insights} />
        </InsightSection>
      )}
    </>
  );
}
