import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toAppError, type AppError} from '../../api/errors';
import type {ImportPreview, ImportResult} from '../../api/generated';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {showSnackbar} from '../../store/snackbar/slice';
import {
  previewFile,
  type ImportSource,
} from '../../store/transfer/importThunks';

type ImportState =
  | {step: 'sources'}
  | {step: 'upload'; source: ImportSource; fraction: number}
  | {step: 'failure'; source: ImportSource; error: AppError}
  | {step: 'preview'; source: ImportSource; preview: ImportPreview}
  | {step: 'result'; result: ImportResult};

interface ImportFlow {
  state: ImportState;
  chooseFile: () => Promise<void>;
  loadPreview: (source: ImportSource) => Promise<void>;
  cancelUpload: () => void;
  showResult: (result: ImportResult) => void;
}

export function useImportFlow(): ImportFlow {
  const {t} = useTranslation();
  const {files} = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({step: 'sources'});
  const uploadController = useRef<AbortController>(null);

  useEffect(() => () => uploadController.current?.abort(), []);

  async function loadPreview(source: ImportSource): Promise<void> {
    uploadController.current = new AbortController();
    const {signal} = uploadController.current;
    // Axios throttles progress events, so the last one can follow the response.
    const onProgress = (fraction: number): void =>
      setState(current =>
        current.step === 'upload' ? {...current, fraction} : current,
      );

    setState({step: 'upload', source, fraction: 0});
    try {
      const preview = await dispatch(
        previewFile({...source, onProgress}, signal),
      );
      setState({step: 'preview', source, preview});
    } catch (error) {
      if (!signal.aborted) {
        setState({step: 'failure', source, error: toAppError(error)});
      }
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await files.pickFile();
      if (file) {
        loadPreview({file});
      }
    } catch {
      dispatch(showSnackbar(t('transfer.sources.pickerFailed')));
    }
  }

  function cancelUpload(): void {
    uploadController.current?.abort();
    setState({step: 'sources'});
  }

  function showResult(result: ImportResult): void {
    setState({step: 'result', result});
    if (!navigation.isFocused()) {
      dispatch(showSnackbar(t('transfer.result.title')));
    }
  }

  return {state, chooseFile, loadPreview, cancelUpload, showResult};
}
