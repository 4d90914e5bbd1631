import { ImportChooser } from '@/components/files/ImportChooser';
import { ImportDone } from '@/components/files/ImportDone';
import { ImportPreview } from '@/components/files/ImportPreview';
import { ImportProgress } from '@/components/files/ImportProgress';
import { useImport } from '@/hooks/files/useImport';

export function ImportScreen() {
  const {
    state,
    chooseFile,
    changeAnswers,
    cancelReading,
    cancelWriting,
    importPreview,
    undoImports,
  } = useImport();

  switch (state.step) {
    case 'choose':
      return (
        <ImportChooser
          error={state.error}
          undoResult={state.undoResult}
          onChooseFile={chooseFile}
          onUndo={undoImports}
        />
      );
    case 'progress':
      return (
        <ImportProgress
          activity={state.activity}
          progress={state.progress}
          onCancel={state.activity === 'reading' ? cancelReading : cancelWriting}
        />
      );
    case 'preview':
      return (
        <ImportPreview
          preview={state.preview}
          onChooseFile={chooseFile}
          onAnswer={(changes) => changeAnswers(state.preview, changes)}
          onImport={(appliesChanges) => importPreview(state.preview, appliesChanges)}
        />
      );
    case 'done':
      return (
        <ImportDone
          result={state.result}
          onUndo={() => undoImports([state.result.importId])}
          onChooseFile={chooseFile}
        />
      );
  }
}
