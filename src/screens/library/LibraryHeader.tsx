import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {AppText} from '../../components/AppText';
import {GradientHeader} from '../../components/GradientHeader';
import {OfflineBanner} from '../../components/OfflineBanner';
import {SearchField} from '../../components/SearchField';
import {useAppSelector} from '../../store/hooks';
import {
  selectBooks,
  selectTipCount,
  selectTips,
} from '../../store/library/selectors';
import type {RootState} from '../../store/types';
import {indexTips} from '../../utils/searchLibrary';
import {PullProgressBanner} from './PullProgressBanner';

interface LibraryHeaderProps {
  query: string;
  onQueryChange: (query: string) => void;
}

export const LibraryHeader = memo(
  ({query, onQueryChange}: LibraryHeaderProps): ReactNode => {
    const {t} = useTranslation();
    const store = useStore<RootState>();
    const bookCount = useAppSelector(state => selectBooks(state).length);
    const tipCount = useAppSelector(selectTipCount);
    const hasBooks = bookCount > 0;
    const summary = t('library.summary', {
      books: t('library.bookCount', {count: bookCount}),
      tips: t('library.tipCount', {count: tipCount}),
    });

    return (
      <>
        <GradientHeader
          title={t('library.title')}
          trailing={
            hasBooks && (
              <AppText
                testID="library-summary"
                variant="caption"
                color="onHeader">
                {summary}
              </AppText>
            )
          }>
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
  },
);
