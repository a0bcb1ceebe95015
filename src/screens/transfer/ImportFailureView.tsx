import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppError} from '../../api/errors';
import {translateErrorCode} from '../../api/translateError';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StateView} from '../../components/StateView';
import {i18n} from '../../i18n';

interface ImportFailureViewProps {
  error: AppError;
  onRetry: () => void;
  onChooseFile: () => void;
}

export function ImportFailureView({
  error,
  onRetry,
  onChooseFile,
}: ImportFailureViewProps): ReactNode {
  const {t} = useTranslation();
  const isFileRefused =
    error.code.startsWith('import_') || error.status === 413;

  return (
    <ScrollScreen>
      <StateView
        icon={isFileRefused ? 'file-alert-outline' : 'cloud-off-outline'}
        title={t(
          isFileRefused
            ? 'transfer.failure.fileTitle'
            : 'transfer.failure.uploadTitle',
        )}
        message={describeError(error)}>
        {!isFileRefused && (
          <Button label={t('common.retry')} onPress={onRetry} />
        )}
        <Button
          label={t('transfer.failure.chooseAnother')}
          variant={isFileRefused ? 'primary' : 'secondary'}
          onPress={onChooseFile}
        />
      </StateView>
    </ScrollScreen>
  );
}

function describeError({code, status, fieldErrors}: AppError): string {
  // The server reports a syntax error under a field such as `line:12`.
  const lineNumber = Object.keys(fieldErrors)[0]?.match(/^line:(\d+)$/)?.[1];
  if (lineNumber) {
    return i18n.t('transfer.failure.malformedLine', {lineNumber});
  }
  if (code === 'import_format_unsupported') {
    return i18n.t('transfer.failure.unsupported');
  }
  if (code === 'unreachable') {
    return i18n.t('transfer.failure.unreachable');
  }
  const isBodyTooLarge = status === 413 && code !== 'import_too_many_entries';
  return translateErrorCode(isBodyTooLarge ? 'import_file_too_large' : code);
}
