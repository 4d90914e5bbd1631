import Undo2 from '@lucide/icons/icons/undo-2';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { ImportResult } from '@/hooks/files/useImport';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { TitleBar } from '@/shared/components/TitleBar';
import { describeWrittenItems } from '@domain/files/planGroups';

function getNextAction({ isRestore, items }: ImportResult) {
  if (isRestore) return { label: 'Open Today', onPress: () => router.dismissTo('/') };
  return items.some(({ table }) => table === 'events')
    ? { label: 'Open the calendar', onPress: () => router.dismissTo('/calendar') }
    : { label: 'Open to-dos', onPress: () => router.dismissTo('/todos?view=all') };
}

type ImportDoneProps = { result: ImportResult; onUndo: () => void; onChooseFile: () => void };

export function ImportDone({ result, onUndo, onChooseFile }: ImportDoneProps) {
  return (
    <Screen
      title="Import"
      contentStyle={styles.content}
      header={<TitleBar title="Import" fallbackHref="/settings" />}
      footer={<TextButton label="Choose another file" tone="secondary" onPress={onChooseFile} />}
    >
      <EmptyState
        picture={<EmptyArt kind="completed" />}
        title={result.isRestore ? 'Your backup is restored' : 'It’s all here'}
        message={describeWrittenItems(result.items)}
        action={getNextAction(result)}
        secondaryAction={{ label: 'Undo', icon: Undo2, onPress: onUndo }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
