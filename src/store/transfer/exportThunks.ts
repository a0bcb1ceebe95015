import {AppError} from '../../api/errors';
import {exportLibrary} from '../../api/generated';
import type {ExportFormat} from '../../api/generated';
import {i18n} from '../../i18n';
import {selectLocalDate} from '../device/selectors';
import {showSnackbar} from '../snackbar/slice';
import type {AppThunk} from '../types';
import {flushPendingMutations} from './flushPendingMutations';
import {TRANSFER_TIMEOUT_MS} from './timeout';

const FILE_TYPES: Record<ExportFormat, {extension: string; mimeType: string}> =
  {
    json: {extension: 'json', mimeType: 'application/json'},
    csv: {extension: 'csv', mimeType: 'text/csv'},
    markdown: {extension: 'md', mimeType: 'text/markdown'},
  };

/** Decoding a response can remove the byte order mark, which Excel needs to recognise UTF-8. */
function restoreByteOrderMark(text: string): string {
  return text.replace(/^\uFEFF?/, '\uFEFF');
}

export const saveLibraryFile =
  (format: ExportFormat): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client, services}) => {
    await dispatch(flushPendingMutations());
    const {data} = await exportLibrary({
      client,
      query: {format},
      responseType: 'text',
      timeout: TRANSFER_TIMEOUT_MS,
    });

    const {extension, mimeType} = FILE_TYPES[format];
    const name = `dawnleaf-${selectLocalDate(getState())}.${extension}`;
    const text = String(data);
    const content = format === 'csv' ? restoreByteOrderMark(text) : text;
    const isSaved = await services.files
      .saveFile({name, mimeType, content})
      .catch((cause: unknown) => {
        throw new AppError('storage_failed', {cause});
      });
    if (isSaved) {
      dispatch(showSnackbar(i18n.t('transfer.export.saved', {fileName: name})));
    }
  };
