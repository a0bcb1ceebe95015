import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {GradientHeader} from '../../components/GradientHeader';
import {OfflineBanner} from '../../components/OfflineBanner';
import {SearchField} from '../../components/SearchField';
import {useAppSelector} from '../../store/hooks';
import {selectBooks, selectTips} from '../../store/library/selectors';
import type {RootState} from '../../store/types';
import {indexTips} from '../../utils/searchLibrary';
import {LibrarySummary} from './LibrarySummary';
import {PullProgressBanner} from './PullProgressBanner';

interface LibraryHeaderProps {
  query: string;
  onQueryChange: (query: string) => void;
}

export function LibraryHeader({
  query,
  onQueryChange,
}: LibraryHeaderProps): ReactNode {
  const {t} = useTranslation();
  const store = useStore<RootState>();
  const hasBooks = useAppSelector(state => selectBooks(state).length > 0);

  return (
    <>
      <GradientHeader
        title={t('library.title')}
        trailing={hasBooks && <LibrarySummary />}>
        {hasBooks && (
          <SearchField
            label={t('library.search.label')}
            value={query}
            onChangeText={onQueryChange}
            onFocus={() => indexTips(selectTips(store.getState()))}
          />
        )}
      </GradientHeader>
      <OfflineBanner />
      <PullProgressBanner />
    </>
  );
}
