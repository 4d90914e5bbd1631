import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import List from '@lucide/icons/icons/list';
import Undo from '@lucide/icons/icons/undo-2';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { TextButton } from '@/shared/components/TextButton';
import { spacing } from '@/theme/tokens';
import { getOpeningDate, type CalendarView } from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';

import { PageTitle } from './PageTitle';
import { ViewSwitch } from './ViewSwitch';

/** Below this window width, the second row fits on one line only without its icons. */
const ICONS_MIN_WIDTH = 360;

type CalendarControlsProps = {
  selectedDate: LocalDate;
  view: CalendarView;
  onSelect: (date: LocalDate) => void;
  onTurn: (step: number) => void;
  onViewChange: (view: CalendarView) => void;
};

export function CalendarControls({
  selectedDate,
  view,
  onSelect,
  onTurn,
  onViewChange,
}: CalendarControlsProps) {
  const today = useToday();
  const hasIcons = useWindowDimensions().width >= ICONS_MIN_WIDTH;
  const pageName = view === 'week' ? 'week' : 'month';
  return (
    <>
      <View style={styles.titleRow}>
        <PageTitle
          view={view}
          date={selectedDate}
          onChange={(month) => onSelect(getOpeningDate(month, today))}
        />
        <IconButton icon={ChevronLeft} label={`Previous ${pageName}`} onPress={() => onTurn(-1)} />
        <IconButton icon={ChevronRight} label={`Next ${pageName}`} onPress={() => onTurn(1)} />
      </View>
      <View style={styles.toolRow}>
        <ViewSwitch view={view} onChange={onViewChange} />
        {selectedDate !== today && (
          <TextButton
            label="Today"
            aria-label="Back to today"
            size="small"
            icon={hasIcons ? Undo : undefined}
            onPress={() => onSelect(today)}
          />
        )}
        <TextButton
          label="Agenda"
          size="small"
          tone="secondary"
          icon={hasIcons ? List : undefined}
          onPress={() => router.push('/agenda')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  toolRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
