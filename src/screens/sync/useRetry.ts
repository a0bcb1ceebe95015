import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {useAppDispatch} from '../../store/hooks';
import {showSnackbar} from '../../store/snackbar/slice';
import type {AppThunk} from '../../store/types';

/** Returns a function that dispatches a retry and shows its outcome in the snackbar. */
export function useRetry(): (retry: AppThunk<Promise<void>>) => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return async retry => {
    const message = await dispatch(retry).then(
      () => t('sync.rejected.saved'),
      translateError,
    );
    dispatch(showSnackbar(message));
  };
}
