import {AppError} from '../../api/errors';
import {undoImport} from '../../api/generated';
import type {
  BodyCreateImport,
  CreateImportData,
  CreateImportResponses,
  DateOrder,
  ImportPreview,
  ImportResult,
  PreviewImportData,
  PreviewImportResponses,
  UndoResult,
} from '../../api/generated';
import type {RequestOptions} from '../../api/generated/client';
import {MAX_FILE_BYTES, type PickedFile} from '../../services/Files';
import {syncNow} from '../sync/thunks';
import type {AppThunk} from '../types';
import {flushPendingMutations} from './flushPendingMutations';
import {TRANSFER_TIMEOUT_MS} from './timeout';

export interface ImportSource {
  file: PickedFile;
  dateOrder?: DateOrder;
}

interface UploadOptions extends ImportSource {
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

interface ImportOptions extends UploadOptions {
  bookIndexes: number[];
  /** Lets a retry after a lost response receive the id that Undo needs. */
  idempotencyKey: string;
}

/** The generated operations take a Blob, but React Native uploads a file by its URI. */
function buildUploadRequest(
  {file, dateOrder, onProgress}: UploadOptions,
  fields: Pick<BodyCreateImport, 'bookIndexes'> = {},
  headers: CreateImportData['headers'] = {},
): Pick<
  RequestOptions,
  'body' | 'bodySerializer' | 'headers' | 'timeout' | 'onUploadProgress'
> {
  const body = new FormData();
  file.appendToFormData(body, 'file');
  for (const [name, value] of Object.entries({...fields, dateOrder})) {
    if (value) {
      body.append(name, value);
    }
  }
  return {
    body,
    bodySerializer: null,
    headers: {...headers, 'Content-Type': 'multipart/form-data'},
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  };
}

export const previewFile =
  (
    options: UploadOptions,
    signal: AbortSignal,
  ): AppThunk<Promise<ImportPreview>> =>
  async (dispatch, _getState, {client}) => {
    if ((options.file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new AppError('import_file_too_large');
    }
    await dispatch(flushPendingMutations());
    const {data} = await client.post<PreviewImportResponses, unknown, true>({
      ...buildUploadRequest(options),
      url: '/imports/preview' satisfies PreviewImportData['url'],
      signal,
    });
    return data;
  };

export const importFile =
  (options: ImportOptions): AppThunk<Promise<ImportResult>> =>
  async (dispatch, _getState, {client}) => {
    const {data} = await client.post<CreateImportResponses, unknown, true>({
      ...buildUploadRequest(
        options,
        {bookIndexes: options.bookIndexes.join(',')},
        {'Idempotency-Key': options.idempotencyKey},
      ),
      url: '/imports' satisfies CreateImportData['url'],
    });
    // Not awaited: a large import takes many pages, and the library shows their progress.
    dispatch(syncNow());
    return data;
  };

export const revertImport =
  (importId: string): AppThunk<Promise<UndoResult>> =>
  async (dispatch, _getState, {client}) => {
    await dispatch(flushPendingMutations());
    const {data} = await undoImport({
      client,
      path: {id: importId},
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await dispatch(syncNow());
    return data;
  };
