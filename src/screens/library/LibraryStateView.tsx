import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateErrorCode} from '../../api/translateError';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLibraryStatus} from '../../store/library/selectors';
import {selectIsSyncing, selectSyncErrorCode} from '../../store/sync/selectors';
import {syncNow} from '../../store/sync/thunks';
import {LibrarySkeleton} from './LibrarySkeleton';

/** The loading, error or empty state of a library that has no books to show. */
export function LibraryStateView(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLibraryStatus);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const isSyncing = useAppSelector(selectIsSyncing);

  if (status === 'loading') {
    return <LibrarySkeleton />;
  }

  if (status === 'error') {
    return (
      <StateView
        icon="cloud-off-outline"
        title={t('library.loading.errorTitle')}
        message={translateErrorCode(errorCode ?? 'unreachable')}>
        <Button
          label={t('common.retry')}
          isLoading={isSyncing}
          onPress={() => dispatch(syncNow())}
        />
      </StateView>
    );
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
