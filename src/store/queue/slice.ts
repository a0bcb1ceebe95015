import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Mutation} from './mutations';

export const mutationAdapter = createEntityAdapter<Mutation>({
  sortComparer: (left, right) => left.sequence - right.sequence,
});

export const queueSlice = createSlice({
  name: 'queue',
  initialState: mutationAdapter.getInitialState({
    isLoaded: false,
    nextSequence: 0,
    /** Mutations between the server's commit and the pull that returns their rows. Not stored. */
    isAcknowledgedById: {} as Record<string, boolean>,
  }),
  reducers: {
    queueLoaded: (state, {payload}: PayloadAction<Mutation[]>) => {
      mutationAdapter.addMany(state, payload);
      state.isLoaded = true;
      state.nextSequence = payload.reduce(
        (nextSequence, {sequence}) => Math.max(nextSequence, sequence + 1),
        state.nextSequence,
      );
    },
    sequenceAdvanced: (state, {payload}: PayloadAction<number>) => {
      state.nextSequence = payload;
    },
    mutationsStored: mutationAdapter.setMany,
    mutationAcknowledged: (state, {payload: id}: PayloadAction<string>) => {
      state.isAcknowledgedById[id] = true;
    },
    mutationsRemoved: (state, {payload: ids}: PayloadAction<string[]>) => {
      mutationAdapter.removeMany(state, ids);
      ids.forEach(id => delete state.isAcknowledgedById[id]);
    },
  },
});

export const {
  mutationAcknowledged,
  mutationsRemoved,
  mutationsStored,
  queueLoaded,
  sequenceAdvanced,
} = queueSlice.actions;
