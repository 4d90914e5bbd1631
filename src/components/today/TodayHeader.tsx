import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { useCurrentTime, useToday } from '@/shared/clock';
import { Icon } from '@/shared/components/Icon';
import { DateSheet } from '@/shared/components/pickers/DateSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatLongDate, formatWeekdayDate } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/tokens';
import { addDays, getYear, type LocalDate } from '@domain/dates/localDate';
import { getDayHeading } from '@domain/today/dayHeading';

import { DayRing } from './DayRing';

/** The window width at which the longest greeting fits beside the ring in the display size. */
const MIN_DISPLAY_WIDTH = 340;

type TodayHeaderProps = {
  date: LocalDate;
  isLoaded: boolean;
  onSelectDate: (date: LocalDate) => void;
};

export function TodayHeader({ date, isLoaded, onSelectDate }: TodayHeaderProps) {
  const styles = useStyles();
  const today = useToday();
  const time = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_DISPLAY_WIDTH;
  const formatDate =
    isNarrow || getYear(date) !== getYear(today) ? formatWeekdayDate : formatLongDate;
  const dateLabel = formatDate(date, today);

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text variant={isNarrow ? 'title' : 'display'} headingLevel={1}>
          {getDayHeading(date, today, time)}
        </Text>
        <View style={styles.dateLine}>
          <Touchable
            aria-label={`${dateLabel}, choose a day`}
            onPress={() => setIsPickerOpen(true)}
            style={styles.dateButton}
          >
            <Text variant="subtitle" tone="accent" numberOfLines={1} style={styles.date}>
              {dateLabel}
            </Text>
            <Icon icon={ChevronDown} size={sizes.iconSmall} />
          </Touchable>
          <SyncIndicator />
        </View>
      </View>
      {isLoaded && <DayRing date={date} />}
      {isPickerOpen && (
        <DateSheet
          title="Choose a day"
          value={date}
          shortcuts={[
            { label: 'Yesterday', value: addDays(today, -1) },
            { label: 'Today', value: today },
            { label: 'Tomorrow', value: addDays(today, 1) },
          ]}
          onSelect={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing, typography }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.ms,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  // The negative margin lays the buttons out at the height of their text.
  dateLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: (typography.subtitle.lineHeight - sizes.touchTarget) / 2,
  },
  dateButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.small,
  },
  date: { flexShrink: 1 },
}));
