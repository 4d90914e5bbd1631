import { router } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectHasEvents } from '@/db/selectors/events';
import { selectDayGroups } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';

import { DayList } from './DayList';
import { DayRoutines } from '../routines/DayRoutines';

type DayPanelProps = { date: LocalDate };

export function DayPanel({ date }: DayPanelProps) {
  const hasEvents = useAppSelector(selectHasEvents);
  // The routines are many and mostly below the fold, so they follow in a background render.
  const routinesDate = useDeferredValue<LocalDate | null>(date, null);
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
      {routinesDate !== null && <RoutinesIfAny date={routinesDate} />}
    </>
  );
}

function RoutinesIfAny({ date }: DayPanelProps) {
  const today = useToday();
  const hasRoutines = useAppSelector((state) =>
    Object.values(selectDayGroups(state, date, today)).some((group) => group.length > 0),
  );
  return hasRoutines && <DayRoutines date={date} />;
}

const styles = StyleSheet.create({ importPrompt: { marginTop: spacing.ms } });
