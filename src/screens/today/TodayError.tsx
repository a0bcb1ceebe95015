import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateErrorCode} from '../../api/translateError';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsSyncing, selectSyncErrorCode} from '../../store/sync/selectors';
import {syncNow} from '../../store/sync/thunks';

export function TodayError(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const errorCode = useAppSelector(selectSyncErrorCode);
  const isSyncing = useAppSelector(selectIsSyncing);

  return (
    <StateView
      icon="cloud-off-outline"
      title={t('today.loadFailed')}
      message={translateErrorCode(errorCode ?? 'unreachable')}>
      <Button
        label={t('common.retry')}
        isLoading={isSyncing}
        onPress={() => dispatch(syncNow())}
      />
    </StateView>
  );
}
