import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {useAppSelector} from '../../store/hooks';
import {selectBooks, selectTipCount} from '../../store/library/selectors';

export function LibrarySummary(): ReactNode {
  const {t} = useTranslation();
  const bookCount = useAppSelector(state => selectBooks(state).length);
  const tipCount = useAppSelector(selectTipCount);

  return (
    <AppText testID="library-summary" variant="caption" color="onHeader">
      {t('library.summary', {
        books: t('library.bookCount', {count: bookCount}),
        tips: t('library.tipCount', {count: tipCount}),
      })}
    </AppText>
  );
}
