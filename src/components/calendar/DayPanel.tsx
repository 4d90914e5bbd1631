import Import from '@lucide/icons/icons/import';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { selectHasEvents } from '@/db/selectors/events';
import { useAppSelector } from '@/hooks/store';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';

import { DayList } from './DayList';
import { DayRoutinesFold } from './DayRoutinesFold';

type DayPanelProps = { date: LocalDate };

export function DayPanel({ date }: DayPanelProps) {
  const hasEvents = useAppSelector(selectHasEvents);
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
      <DayRoutinesFold date={date} />
    </>
  );
}

const styles = StyleSheet.create({ importPrompt: { marginTop: spacing.ms } });
