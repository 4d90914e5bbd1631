import { router } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { buildNewEventParams } from '@/hooks/events/newEventParams';
import { useEventQuickAdd } from '@/hooks/events/useEventQuickAdd';
import { useCommit } from '@/hooks/useCommit';
import { useToday } from '@/shared/clock';
import { Notice } from '@/shared/components/Notice';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { formatRelativeDay } from '@/shared/format';
import { BarScope } from '@/theme/BarScope';
import { spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';
import type { EventFields } from '@domain/events/eventFields';
import { endsPastMidnight } from '@domain/events/overnight';

import { EventQuickAddChips } from './EventQuickAddChips';
import { QuickAddInput } from '../../todos/quickAdd/QuickAddInput';
import { SplitOffer } from '../SplitOffer';
import { TitleSuggestions } from '../TitleSuggestions';

type EventQuickAddSheetProps = { date: LocalDate; onClose: () => void };

export function EventQuickAddSheet({ date, onClose }: EventQuickAddSheetProps) {
  const today = useToday();
  const commit = useCommit();
  const sheetRef = useRef<SheetHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const quickAdd = useEventQuickAdd(date);
  const { draft, error } = quickAdd;
  const needsSplit = endsPastMidnight(draft);
  const focusInput = () => inputRef.current?.focus();

  function saveDraft(finalDraft: EventFields) {
    if (endsPastMidnight(finalDraft)) return;
    const mutations = quickAdd.buildMutations(finalDraft);
    if (!mutations) return;
    const undoMessage = `Event added · ${formatRelativeDay(finalDraft.date, today)}`;
    sheetRef.current?.close(() => {
      commit(mutations, { undoMessage });
      quickAdd.removeDraft();
    });
  }

  function openEditor() {
    const params = buildNewEventParams(draft);
    sheetRef.current?.close(() => router.push({ pathname: '/events/new', params }));
  }

  return (
    <Sheet ref={sheetRef} title="Add an event" isDirty={draft.title !== ''} onClose={onClose}>
      <BarScope>
        <View style={styles.form}>
          {error !== null && <Notice variant="error" message={error} />}
          {needsSplit && <SplitOffer draft={draft} onAccept={saveDraft} />}
          <TitleSuggestions
            draft={{ ...quickAdd.defaults, title: draft.title }}
            onSelect={(template) => {
              quickAdd.applyTemplate(template);
              focusInput();
            }}
          />
          <EventQuickAddChips
            quickAdd={quickAdd}
            focusInput={focusInput}
            onOpenEditor={openEditor}
          />
          <QuickAddInput
            autoFocus
            inputRef={inputRef}
            subject="event"
            placeholder="Add an event"
            example="Lunch Friday 1–2pm"
            isInvalid={error !== null || needsSplit}
            value={quickAdd.text}
            spans={quickAdd.spans}
            onChangeText={quickAdd.changeText}
            onSubmit={() => saveDraft(draft)}
          />
        </View>
      </BarScope>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.sm } });
