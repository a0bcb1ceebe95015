import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportResult, UndoResult} from '../../api/generated';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StateView} from '../../components/StateView';
import {i18n} from '../../i18n';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {revertImport} from '../../store/transfer/importThunks';
import {describeContents} from './describeContents';
import {RequestNotice} from './RequestNotice';
import {useRequestStatus} from './useRequestStatus';

interface ImportResultViewProps {
  result: ImportResult;
  onOpenLibrary: () => void;
  onChooseFile: () => void;
}

export function ImportResultView({
  result,
  onOpenLibrary,
  onChooseFile,
}: ImportResultViewProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const {isPending, errorMessage, runRequest} = useRequestStatus();
  const [undoResult, setUndoResult] = useState<UndoResult | null>(null);
  const contents = describeContents(
    result.addedBookCount,
    result.addedTipCount,
  );

  function handleUndo(): void {
    runRequest(async () =>
      setUndoResult(await dispatch(revertImport(result.id))),
    );
  }

  if (undoResult) {
    return (
      <ScrollScreen>
        <StateView
          icon="undo-variant"
          title={t('transfer.result.undoneTitle')}
          message={describeUndo(undoResult)}>
          <Button
            label={t('transfer.result.importAnother')}
            onPress={onChooseFile}
          />
          <Button
            label={t('transfer.result.openLibrary')}
            variant="secondary"
            onPress={onOpenLibrary}
          />
        </StateView>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen>
      <StateView
        icon="check"
        title={t('transfer.result.title')}
        message={
          contents
            ? t('transfer.result.message', {contents})
            : t('transfer.result.nothingAdded')
        }>
        <Button
          label={t('transfer.result.openLibrary')}
          isDisabled={isPending}
          onPress={onOpenLibrary}
        />
        {contents !== null && (
          <>
            <RequestNotice
              offlineMessage={t('transfer.result.offline')}
              errorMessage={errorMessage}
            />
            <Button
              label={t('transfer.result.undo')}
              variant="secondary"
              isLoading={isPending}
              isDisabled={!isOnline}
              onPress={handleUndo}
            />
          </>
        )}
      </StateView>
    </ScrollScreen>
  );
}

function describeUndo(result: UndoResult): string {
  const removed = describeContents(
    result.removedBookCount,
    result.removedTipCount,
  );
  const kept = describeContents(result.keptBookCount, result.keptTipCount);
  const sentences = [
    removed && i18n.t('transfer.result.removed', {contents: removed}),
    kept && i18n.t('transfer.result.kept', {contents: kept}),
  ];
  return (
    sentences.filter(Boolean).join(' ') ||
    i18n.t('transfer.result.nothingRemoved')
  );
}
