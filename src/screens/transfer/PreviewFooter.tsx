import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import type {BookPreview, ImportResult} from '../../api/generated';
import {Button} from '../../components/Button';
import {ProgressBar} from '../../components/ProgressBar';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {importFile, type ImportSource} from '../../store/transfer/importThunks';
import {describeContents} from './describeContents';
import {sumTipCounts} from './previewBooks';
import {RequestNotice} from './RequestNotice';
import {useRequestStatus} from './useRequestStatus';

interface PreviewFooterProps {
  source: ImportSource;
  selectedBooks: BookPreview[];
  onImported: (result: ImportResult) => void;
}

export function PreviewFooter({
  source,
  selectedBooks,
  onImported,
}: PreviewFooterProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const {isPending, errorMessage, runRequest} = useRequestStatus();
  const [fraction, setFraction] = useState(0);
  const idempotencyKeysBySelection = useRef<Record<string, string>>({});

  const tipCount = sumTipCounts(selectedBooks, 'newTipCount');
  const contents = describeContents(
    tipCount > 0 ? 0 : selectedBooks.length,
    tipCount,
  );

  async function submitImport(): Promise<void> {
    const bookIndexes = selectedBooks.map(book => book.index);
    const idempotencyKey = (idempotencyKeysBySelection.current[
      bookIndexes.join()
    ] ??= generateUuid());
    setFraction(0);
    onImported(
      await dispatch(
        importFile({
          ...source,
          bookIndexes,
          idempotencyKey,
          onProgress: setFraction,
        }),
      ),
    );
  }

  return (
    <>
      <RequestNotice
        offlineMessage={t('transfer.sources.offline')}
        errorMessage={errorMessage}
      />
      {isPending && (
        <ProgressBar label={t('transfer.upload.label')} fraction={fraction} />
      )}
      <Button
        label={
          contents
            ? t('transfer.preview.submit', {contents})
            : t('transfer.preview.nothingSelected')
        }
        isLoading={isPending}
        isDisabled={!isOnline || contents === null}
        onPress={() => runRequest(submitImport)}
      />
    </>
  );
}
