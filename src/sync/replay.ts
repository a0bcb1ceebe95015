import {toAppError} from '../api/errors';
import type {AppError} from '../api/errors';
import * as operations from '../api/generated';
import type {Client} from '../api/generated/client';
import {i18n} from '../i18n';
import {selectionsReceived} from '../store/history/slice';
import {hasUserText} from '../store/queue/mutations';
import type {Mutation} from '../store/queue/mutations';
import {selectNextMutation} from '../store/queue/selectors';
import {mutationAcknowledged} from '../store/queue/slice';
import {storeMutations} from '../store/queue/thunks';
import {showSnackbar} from '../store/snackbar/slice';
import {selectRejectedCount} from '../store/sync/selectors';
import {mutationSent} from '../store/sync/slice';
import type {AppThunk} from '../store/types';

const RETRYABLE_STATUSES = [401, 408, 429];
const MISSING_TARGET_STATUSES = [404, 410];

function sendMutation(client: Client, mutation: Mutation): Promise<unknown> {
  const headers = {'Idempotency-Key': mutation.id};
  const options = {client, headers, path: {id: mutation.targetId}};
  switch (mutation.kind) {
    case 'upsertBook':
      return operations.upsertBook({...options, body: mutation.body});
    case 'patchBook':
      return operations.patchBook({...options, body: mutation.body});
    case 'removeBook':
      return operations.removeBook(options);
    case 'upsertTip':
      return operations.upsertTip({...options, body: mutation.body});
    case 'patchTip':
      return operations.patchTip({...options, body: mutation.body});
    case 'removeTip':
      return operations.removeTip(options);
    case 'upsertSelection':
      return operations.upsertDailySelection({
        client,
        headers,
        path: {date: mutation.targetId},
        body: mutation.body,
      });
  }
}

/** A response without an error code comes from a proxy, and says nothing about the mutation. */
function isRefusal({code, status}: AppError): boolean {
  return (
    code !== 'unknown' &&
    status !== null &&
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_STATUSES.includes(status)
  );
}

/** True if the refusal loses nothing, such as a favourite on a tip that was deleted. */
function isObsolete(mutation: Mutation, {status}: AppError): boolean {
  if (mutation.kind === 'upsertSelection') {
    return !mutation.body.completedAt;
  }
  return (
    status !== null &&
    MISSING_TARGET_STATUSES.includes(status) &&
    !hasUserText(mutation)
  );
}

const replayMutation =
  (mutation: Mutation): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client}) => {
    dispatch(mutationSent());
    const error = await sendMutation(client, mutation).then(
      () => null,
      toAppError,
    );
    if (error !== null && !isRefusal(error)) {
      throw error;
    }
    if (error !== null && mutation.kind === 'upsertSelection') {
      // A date without a selection would queue another one, to be refused in turn.
      const {targetId: date, body} = mutation;
      dispatch(
        selectionsReceived([{date, tipIds: body.tipIds, completedAt: null}]),
      );
    }
    if (error === null || isObsolete(mutation, error)) {
      dispatch(mutationAcknowledged(mutation.id));
      return;
    }
    await dispatch(storeMutations([{...mutation, rejectionCode: error.code}]));
    dispatch(
      showSnackbar(
        i18n.t('sync.rejectedNotice', {count: selectRejectedCount(getState())}),
      ),
    );
  };

/** Sends the pending mutations in order. Rejects at the first one that must be retried later. */
export const replayQueue =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    let mutation = selectNextMutation(getState());
    while (mutation) {
      await dispatch(replayMutation(mutation));
      mutation = selectNextMutation(getState());
    }
  };
