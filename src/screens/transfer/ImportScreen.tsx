import type {ReactNode} from 'react';
import type {RootScreenProps} from '../../navigation/types';
import {DateOrderView} from './DateOrderView';
import {ImportFailureView} from './ImportFailureView';
import {ImportPreviewView} from './ImportPreviewView';
import {ImportResultView} from './ImportResultView';
import {ImportSourcesView} from './ImportSourcesView';
import {ImportUploadView} from './ImportUploadView';
import {useImportFlow} from './useImportFlow';

export function ImportScreen({
  navigation,
}: RootScreenProps<'Import'>): ReactNode {
  const {state, chooseFile, loadPreview, cancelUpload, showResult} =
    useImportFlow();

  switch (state.step) {
    case 'sources':
      return <ImportSourcesView onChooseFile={chooseFile} />;
    case 'upload':
      return (
        <ImportUploadView
          fileName={state.source.file.name}
          fraction={state.fraction}
          onCancel={cancelUpload}
        />
      );
    case 'failure':
      return state.error.code === 'import_date_ambiguous' ? (
        <DateOrderView
          onSelect={dateOrder => loadPreview({...state.source, dateOrder})}
        />
      ) : (
        <ImportFailureView
          error={state.error}
          onRetry={() => loadPreview(state.source)}
          onChooseFile={chooseFile}
        />
      );
    case 'preview':
      return (
        <ImportPreviewView
          source={state.source}
          preview={state.preview}
          onImported={showResult}
          onChooseFile={chooseFile}
        />
      );
    case 'result':
      return (
        <ImportResultView
          result={state.result}
          onOpenLibrary={() => navigation.popTo('Tabs', {screen: 'Library'})}
          onChooseFile={chooseFile}
        />
      );
  }
}
