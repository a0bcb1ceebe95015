import {useEffect, useState} from 'react';
import {selectIsOnline} from '../../store/device/selectors';
import {loadHistoryMonth} from '../../store/history/thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

interface HistoryMonth {
  status: 'loading' | 'error' | 'ready';
  retryLoad: () => void;
}

/** Loads the selections and insights of `month` (`YYYY-MM`), and again on reconnect. */
export function useHistoryMonth(month: string): HistoryMonth {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [status, setStatus] = useState<HistoryMonth['status']>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrentRequest = true;
    setStatus('loading');
    dispatch(loadHistoryMonth(month)).then(isLoaded => {
      if (isCurrentRequest) {
        setStatus(isLoaded ? 'ready' : 'error');
      }
    });
    return () => {
      isCurrentRequest = false;
    };
  }, [dispatch, month, isOnline, retryCount]);

  return {status, retryLoad: () => setRetryCount(count => count + 1)};
}
