import type { LucideIconData } from '@lucide/icons';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import List from '@lucide/icons/icons/list';
import Undo from '@lucide/icons/icons/undo-2';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { TextButton, type TextButtonProps } from '@/shared/components/TextButton';
import { useIsLargeText, useIsNarrowWindow } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { getOpeningDate, type CalendarView } from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';

import { PageTitle } from './PageTitle';
import { ViewSwitch } from './ViewSwitch';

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
          <ToolButton
            label="Today"
            aria-label="Back to today"
            tone="accent"
            icon={Undo}
            onPress={() => onSelect(today)}
          />
        )}
        <ToolButton
          label="Agenda"
          tone="secondary"
          icon={List}
          onPress={() => router.push('/agenda')}
        />
      </View>
    </>
  );
}

type ToolButtonProps = Pick<TextButtonProps, 'label' | 'aria-label' | 'tone' | 'onPress'> & {
  icon: LucideIconData;
};

/** Shows as much of its icon and label as keeps the second row on one line. */
function ToolButton({ icon, ...props }: ToolButtonProps) {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  if (isLargeText)
    return <IconButton variant="plain" icon={icon} style={styles.iconButton} {...props} />;
  return <TextButton size="small" icon={isNarrow ? undefined : icon} {...props} />;
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  toolRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  iconButton: { marginLeft: -spacing.md },
});
