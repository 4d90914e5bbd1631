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
import { describeRecords } from '@domain/records/labels';

const TODAY_DESTINATION = { label: 'Open Today', href: '/' } as const;

/** In order of preference. */
const DESTINATIONS = [
  { table: 'events', label: 'Open the calendar', href: '/calendar' },
  { table: 'todos', label: 'Open to-dos', href: '/todos?view=all' },
  { table: 'routines', label: 'Open routines', href: '/routines' },
  { table: 'diary_entries', label: 'Open the diary', href: '/diary' },
] as const;

function getNextAction({ isRestore, items }: ImportResult) {
  const destination = DESTINATIONS.find(({ table }) => items.some((item) => item.table === table));
  const { label, href } = (!isRestore && destination) || TODAY_DESTINATION;
  return { label, onPress: () => router.dismissTo(href) };
}

function describeResult({ items, skippedItems }: ImportResult): string {
  const summary = describeWrittenItems(items);
  return skippedItems.length > 0
    ? `${summary} Left out ${describeRecords(skippedItems)}.`
    : summary;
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
        title={result.isRestore ? 'Your backup is restored' : 'Your file is imported'}
        message={describeResult(result)}
        action={getNextAction(result)}
        secondaryAction={{ label: 'Undo', icon: Undo2, onPress: onUndo }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
