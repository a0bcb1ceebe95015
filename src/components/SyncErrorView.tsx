import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateErrorCode} from '../api/translateError';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectIsSyncing, selectSyncErrorCode} from '../store/sync/selectors';
import {syncNow} from '../store/sync/thunks';
import {Button} from './Button';
import {StateView} from './StateView';

interface SyncErrorViewProps {
  title: string;
}

/** Replaces content that the first sync failed to load. */
export function SyncErrorView({title}: SyncErrorViewProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const errorCode = useAppSelector(selectSyncErrorCode);
  const isSyncing = useAppSelector(selectIsSyncing);

  return (
    <StateView
      icon="cloud-off-outline"
      title={title}
      message={translateErrorCode(errorCode ?? 'unreachable')}>
      <Button
        label={t('common.retry')}
        isLoading={isSyncing}
        onPress={() => dispatch(syncNow())}
      />
    </StateView>
  );
}
