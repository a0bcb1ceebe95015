import {useEffect} from 'react';
import {expiryPostponed, expiryResumed} from '../device/slice';
import {useAppDispatch} from '../hooks';

/** While `isPostponed`, an expired session keeps its screens, so that a form can still be saved to the queue. */
export function usePostponedExpiry(isPostponed: boolean): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isPostponed) {
      return;
    }
    dispatch(expiryPostponed());
    return () => {
      dispatch(expiryResumed());
    };
  }, [dispatch, isPostponed]);
}
