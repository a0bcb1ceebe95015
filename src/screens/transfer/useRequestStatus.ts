import {useState} from 'react';
import {translateError} from '../../api/translateError';

interface RequestStatus {
  isPending: boolean;
  errorMessage: string | null;
  runRequest: (sendRequest: () => Promise<void>) => Promise<void>;
}

export function useRequestStatus(): RequestStatus {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await sendRequest();
    } catch (error) {
      setErrorMessage(translateError(error));
    } finally {
      setIsPending(false);
    }
  }

  return {isPending, errorMessage, runRequest};
}
