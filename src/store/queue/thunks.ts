import {v4 as createUuid} from 'uuid';
import {i18n} from '../../i18n';
import {showSnackbar} from '../snackbar/slice';
import {syncRequested} from '../sync/slice';
import type {AppThunk} from '../types';
import type {Mutation, Operation} from './mutations';
import {
  mutationsRemoved,
  mutationsStored,
  queueLoaded,
  sequenceAdvanced,
} from './slice';

// One key for each mutation: a write can never overwrite mutations that failed to load.
const QUEUE_PREFIX = 'queue/';

export const loadQueue =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {accountStorage}) => {
    if (!getState().queue.isLoaded) {
      dispatch(
        queueLoaded(
          await accountStorage.readCollection<Mutation>(QUEUE_PREFIX),
        ),
      );
    }
  };

const createMutation =
  (operation: Operation, id = createUuid()): AppThunk<Mutation> =>
  (dispatch, getState) => {
    // The clock keeps the order if earlier mutations failed to load, and the counter if the clock is set back.
    const sequence = Math.max(Date.now(), getState().queue.nextSequence);
    dispatch(sequenceAdvanced(sequence + 1));
    return {...operation, id, sequence, queuedAt: new Date().toISOString()};
  };

const persistMutations =
  (mutations: Mutation[]): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {accountStorage}) =>
    accountStorage.writeValues(
      Object.fromEntries(
        mutations.map(mutation => [QUEUE_PREFIX + mutation.id, mutation]),
      ),
    );

/** Adds or replaces `mutations`: first in the storage, atomically, and then in the store. */
export const storeMutations =
  (mutations: Mutation[]): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(persistMutations(mutations));
    dispatch(mutationsStored(mutations));
  };

/** The path of every write. Resolves once `operations` are persisted. */
export const enqueueOperations =
  (operations: Operation[]): AppThunk<Promise<void>> =>
  async dispatch => {
    const mutations = operations.map(operation =>
      dispatch(createMutation(operation)),
    );
    await dispatch(storeMutations(mutations));
    dispatch(syncRequested());
  };

/** Queues `operation` behind a snackbar with `message` and an Undo action. */
export const enqueueUndoableOperation =
  (operation: Operation, message: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const mutation = dispatch(createMutation(operation));
    await dispatch(persistMutations([mutation]));
    dispatch(
      showSnackbar(message, {
        label: i18n.t('common.undo'),
        undoMutationId: mutation.id,
      }),
    );
    dispatch(mutationsStored([mutation]));
  };

/**
 * Queues `operation` in place of a rejected mutation. Reusing the id makes this
 * one atomic write, and the server stores no idempotency key for a refused request.
 */
export const replaceMutation =
  (mutationId: string, operation: Operation): AppThunk<Promise<void>> =>
  async dispatch => {
    const mutation = dispatch(createMutation(operation, mutationId));
    await dispatch(storeMutations([{...mutation, rejectionCode: undefined}]));
    dispatch(syncRequested());
  };

export const removeMutations =
  (mutationIds: string[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {accountStorage}) => {
    if (mutationIds.length > 0) {
      await accountStorage.removeKeys(mutationIds.map(id => QUEUE_PREFIX + id));
      dispatch(mutationsRemoved(mutationIds));
    }
  };

/** Removes an unsent mutation from the store synchronously, so that no replay can pick it up. */
export const cancelMutation =
  (mutationId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {authSession}) => {
    const {account} = authSession;
    const mutation = getState().queue.entities[mutationId];
    dispatch(mutationsRemoved([mutationId]));
    try {
      await dispatch(removeMutations([mutationId]));
    } catch (error) {
      // The mutation is still stored, so the store must show it.
      if (authSession.account === account) {
        dispatch(mutationsStored([mutation]));
      }
      throw error;
    }
  };
