import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {StateView} from '../../components/StateView';
import {SyncRefreshControl} from '../../components/SyncRefreshControl';
import {useBottomInset} from '../../hooks/useBottomInset';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectFavoriteTips} from '../../store/library/selectors';
import {spacing} from '../../theme';
import {TipListItem} from './TipListItem';

export function FavoritesScreen({
  navigation,
}: RootScreenProps<'Favorites'>): ReactNode {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const tips = useAppSelector(selectFavoriteTips);

  if (tips.length === 0) {
    return (
      <ScrollScreen header={<OfflineBanner />}>
        <StateView
          icon="heart-outline"
          title={t('library.favorites.emptyTitle')}
          message={t('library.favorites.emptyMessage')}>
          <Button
            variant="secondary"
            label={t('library.favorites.browse')}
            onPress={navigation.goBack}
          />
        </StateView>
      </ScrollScreen>
    );
  }

  return (
    <Screen header={<OfflineBanner />}>
      <FlashList
        data={tips}
        keyExtractor={tip => tip.id}
        renderItem={({item}) => <TipListItem tip={item} />}
        ListHeaderComponent={
          <SectionHeader title={t('library.tipCount', {count: tips.length})} />
        }
        ListHeaderComponentStyle={styles.heading}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottomInset + spacing.xs},
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  heading: {paddingBottom: spacing.md},
});
