import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {translateError} from '../../api/translateError';
import {useAppDispatch} from '../../store/hooks';
import {showSnackbar} from '../../store/snackbar/slice';

interface RequestStatus {
  isPending: boolean;
  errorMessage: string | null;
  runRequest: (sendRequest: () => Promise<void>) => Promise<void>;
}

/** A failure that arrives after the screen has closed is shown in the snackbar. */
export function useRequestStatus(): RequestStatus {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await sendRequest();
    } catch (error) {
      if (navigation.isFocused()) {
        setErrorMessage(translateError(error));
      } else {
        dispatch(showSnackbar(translateError(error)));
      }
    } finally {
      setIsPending(false);
    }
  }

  return {isPending, errorMessage, runRequest};
}
