import {generateCandidates} from '../../api/generated';
import type {Book} from '../../api/models';
import type {AppThunk} from '../types';

// The server allows the AI provider two attempts, which take up to 110 seconds together.
const GENERATION_TIMEOUT_MS = 120_000;

export const requestCandidates =
  ({title, author}: Book): AppThunk<Promise<string[]>> =>
  async (_dispatch, _getState, {client}) => {
    const {data} = await generateCandidates({
      client,
      body: {title, author},
      timeout: GENERATION_TIMEOUT_MS,
    });
    return data.candidates;
  };
