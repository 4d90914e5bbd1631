import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { View } from 'react-native';

import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useChangeAnnouncement } from '@/shared/announcements';
import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { formatDateRange } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  getYear,
  type DateRange,
  type LocalDate,
} from '@domain/dates/localDate';
import { formatCount } from '@domain/text/text';

type WeekPagerProps = {
  weeksBack: number;
  /** Ended routines each count back from their own last week, so they share no dates. */
  isEnded: boolean;
  onChange: (weeksBack: number) => void;
};

/** Other years go on a second line, so that both arrows fit on a narrow phone. */
function formatWeek({ start, end }: DateRange, today: LocalDate): string {
  const dates = formatDateRange(start, end);
  if (getYear(start) === getYear(today)) return dates;
  const years = [...new Set([getYear(start), getYear(end)])].join(' – ');
  return `${dates}\n${years}`;
}

export function WeekPager({ weeksBack, isEnded, onChange }: WeekPagerProps) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);

  function getLabel(): string {
    if (weeksBack === 0) return isEnded ? 'Final week' : 'This week';
    if (isEnded) return `${formatCount(weeksBack, 'week')} earlier`;
    return formatWeek(getWeekRange(addDays(today, -weeksBack * DAYS_PER_WEEK), weekStart), today);
  }

  const label = getLabel();
  useChangeAnnouncement(label);

  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        variant="plain"
        tone="accent"
        onPress={() => onChange(weeksBack + 1)}
      />
      <Text
        aria-live="polite"
        variant="detail"
        tone="secondary"
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next week"
        variant="plain"
        tone="accent"
        disabled={weeksBack === 0}
        onPress={() => onChange(weeksBack - 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pager: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.ms,
  },
  // A minimum width keeps the arrows in place from one week to the next.
  label: { minWidth: 96, flexShrink: 1 },
}));
