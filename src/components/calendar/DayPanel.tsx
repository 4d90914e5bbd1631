import Import from '@lucide/icons/icons/import';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectHasEvents } from '@/db/selectors/events';
import { useAppSelector } from '@/hooks/store';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { useIsPreloading } from '@/shared/useIsPreloading';
import { spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';

import { DayList } from './DayList';
import { DayRoutinesFold } from './DayRoutinesFold';

type DayPanelProps = { date: LocalDate };

export function DayPanel({ date }: DayPanelProps) {
  const hasEvents = useAppSelector(selectHasEvents);
  const isPreloading = useIsPreloading();
  // The routines are many and mostly below the fold, so they follow in a background render.
  const routinesDate = useDeferredValue(isPreloading ? null : date, null);
  return (
    <>
      <DayList date={date} />
      {!hasEvents && (
        <View style={styles.importPrompt}>
          <EmptyPrompt
            icon={Import}
            tone="event"
            title="Bring your calendar in"
            message="From Google, Apple or Outlook."
            onPress={() => router.push('/import')}
          />
        </View>
      )}
      {routinesDate !== null && <DayRoutinesFold date={routinesDate} />}
    </>
  );
}

const styles = StyleSheet.create({ importPrompt: { marginTop: spacing.ms } });
