import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {StatisticRow} from '../../components/StatisticRow';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectBooks, selectTipCount} from '../../store/library/selectors';
import {
  selectPendingMutations,
  selectRejectedMutations,
} from '../../store/queue/selectors';
import {selectIsSyncing} from '../../store/sync/selectors';
import {syncNow} from '../../store/sync/thunks';
import {spacing} from '../../theme';
import {PendingMutationRow} from './PendingMutationRow';
import {RejectedMutationCard} from './RejectedMutationCard';
import {SyncSummaryCard} from './SyncSummaryCard';

export function SyncStatusScreen(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isSyncing = useAppSelector(selectIsSyncing);
  const bookCount = useAppSelector(selectBooks).length;
  const tipCount = useAppSelector(selectTipCount);
  const pendingMutations = useAppSelector(selectPendingMutations);
  const rejectedMutations = useAppSelector(selectRejectedMutations);

  const statistics = [
    {
      value: bookCount.toLocaleString(),
      label: t('sync.statistics.books', {count: bookCount}),
    },
    {
      value: tipCount.toLocaleString(),
      label: t('sync.statistics.tips', {count: tipCount}),
    },
    {
      value: pendingMutations.length.toLocaleString(),
      label: t('sync.statistics.pending'),
    },
  ];

  // Rejected mutations are in the header, because list recycling would mix up their forms.
  const listHeader = (
    <View style={styles.header}>
      <SyncSummaryCard />
      <StatisticRow statistics={statistics} />
      {rejectedMutations.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('sync.rejected.title')} />
          {rejectedMutations.map(mutation => (
            <RejectedMutationCard key={mutation.id} mutation={mutation} />
          ))}
        </View>
      )}
      {pendingMutations.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('sync.pendingTitle')} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      footer={
        <Button
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={isSyncing}
          isDisabled={!isOnline}
          onPress={() => dispatch(syncNow())}
        />
      }>
      <FlashList
        data={pendingMutations}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <PendingMutationRow mutation={item} />}
        ListHeaderComponent={listHeader}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  header: {gap: spacing.md, paddingBottom: spacing.md},
  section: {gap: spacing.md, marginTop: spacing.sm},
});
