import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionSheet} from '../../components/ActionSheet';
import {Chip} from '../../components/Chip';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLibrarySort} from '../../store/preferences/selectors';
import {setLibrarySort, type LibrarySort} from '../../store/preferences/slice';
import {spacing} from '../../theme';
import type {StatusFilter} from './libraryItems';

const STATUS_FILTERS: StatusFilter[] = ['all', 'reading', 'read'];
const SORTS: LibrarySort[] = ['recent', 'title', 'author'];

interface LibraryFiltersProps {
  /** Hides the chips, which leaves more room for results above the keyboard. */
  isSearching: boolean;
  statusFilter: StatusFilter;
  onStatusFilterChange: (statusFilter: StatusFilter) => void;
}

export const LibraryFilters = memo(
  ({
    isSearching,
    statusFilter,
    onStatusFilterChange,
  }: LibraryFiltersProps): ReactNode => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const selectedSort = useAppSelector(selectLibrarySort);
    const [isSortMenuVisible, setIsSortMenuVisible] = useState(false);
    const sortLabel = t(`library.sort.${selectedSort}`);

    return (
      <View style={isSearching && styles.withoutChips}>
        <SegmentedControl
          options={STATUS_FILTERS.map(value => ({
            value,
            label: t(`library.status.${value}`),
          }))}
          value={statusFilter}
          onChange={onStatusFilterChange}
        />
        {!isSearching && (
          <View style={styles.chips}>
            <Chip
              isOutlined
              leadingIcon="heart-outline"
              label={t('library.favorites.button')}
              onPress={() => navigation.navigate('Favorites')}
            />
            <Chip
              isOutlined
              leadingIcon="swap-vertical"
              label={sortLabel}
              accessibilityLabel={t('library.sort.button', {order: sortLabel})}
              onPress={() => setIsSortMenuVisible(true)}
            />
          </View>
        )}
        <ActionSheet
          isVisible={isSortMenuVisible}
          title={t('library.sort.heading')}
          actions={SORTS.map(sort => ({
            label: t(`library.sort.${sort}`),
            isSelected: sort === selectedSort,
            onPress: () => dispatch(setLibrarySort(sort)),
          }))}
          onClose={() => setIsSortMenuVisible(false)}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  withoutChips: {marginBottom: spacing.md},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: spacing.xs,
  },
});
