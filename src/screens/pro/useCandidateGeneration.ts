import {useEffect, useState} from 'react';
import {toAppError} from '../../api/errors';
import type {Book} from '../../api/models';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {requestCandidates} from '../../store/pro/candidateThunks';
import {useAiPrerequisiteRoute} from './useAiPrerequisiteRoute';

const PREREQUISITE_ERROR_CODES = {
  Paywall: 'pro_required',
  AiConsent: 'ai_consent_required',
};

type Generation =
  | {status: 'generating'}
  | {status: 'ready'; texts: string[]}
  | {status: 'failed'; errorCode: string};

interface CandidateGeneration {
  generation: Generation;
  retryGeneration: () => void;
}

/** Requests candidates once, as soon as the user is online, is Pro and has consented. */
export function useCandidateGeneration(book: Book): CandidateGeneration {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const prerequisiteRoute = useAiPrerequisiteRoute();
  const [generation, setGeneration] = useState<Generation | null>(null);
  const blockingErrorCode = isOnline
    ? prerequisiteRoute && PREREQUISITE_ERROR_CODES[prerequisiteRoute]
    : 'offline';

  // A missing prerequisite replaces an earlier failure, whose message would contradict the button.
  if (generation?.status === 'failed' && prerequisiteRoute !== null) {
    setGeneration(null);
  }

  useEffect(() => {
    if (generation !== null || blockingErrorCode !== null) {
      return;
    }
    setGeneration({status: 'generating'});
    dispatch(requestCandidates(book)).then(
      texts => setGeneration({status: 'ready', texts}),
      error =>
        setGeneration({status: 'failed', errorCode: toAppError(error).code}),
    );
  }, [blockingErrorCode, book, dispatch, generation]);

  const initialGeneration: Generation = blockingErrorCode
    ? {status: 'failed', errorCode: blockingErrorCode}
    : {status: 'generating'};

  return {
    generation: generation ?? initialGeneration,
    retryGeneration: () => setGeneration(null),
  };
}
