import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import {SyncErrorView} from '../../components/SyncErrorView';
import {useAppSelector} from '../../store/hooks';
import {selectLibraryStatus} from '../../store/library/selectors';
import {LibrarySkeleton} from './LibrarySkeleton';

/** The loading, error or empty state of a library that has no books to show. */
export function LibraryStateView(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectLibraryStatus);

  if (status === 'loading') {
    return <LibrarySkeleton />;
  }

  if (status === 'error') {
    return <SyncErrorView title={t('library.loading.errorTitle')} />;
  }

  return (
    <StateView
      icon="bookshelf"
      title={t('library.empty.title')}
      message={t('library.empty.message')}>
      <Button
        icon="plus"
        label={t('library.addBook')}
        onPress={() => navigation.navigate('BookEditor')}
      />
      <Button
        variant="text"
        label={t('library.empty.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </StateView>
  );
}
