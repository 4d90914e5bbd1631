import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { IconButton } from '@/shared/components/IconButton';
import { SwipeSurface } from '@/shared/components/SwipeSurface';
import { useIsWideWindow } from '@/shared/useIsWideWindow';
import { createStyles } from '@/theme/createStyles';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
  type LocalDate,
} from '@domain/dates/localDate';

import { WeekStripDay } from './WeekStripDay';

const SWIPE_DISTANCE = 40;
const SLIDE_DURATION_MS = 160;

type WeekStripProps = { date: LocalDate; onSelect: (date: LocalDate) => void };

/** The week of `date`. A swipe turns the week; narrow windows rely on the day picker for arrows. */
export function WeekStrip({ date, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const weekStart = useAppSelector(selectWeekStart);
  const isWide = useIsWideWindow();
  const [isDragging, setIsDragging] = useState(false);

  const moveByWeeks = (weekCount: number) => onSelect(addDays(date, weekCount * DAYS_PER_WEEK));

  function endDrag(offset: number) {
    setIsDragging(false);
    if (Math.abs(offset) >= SWIPE_DISTANCE) moveByWeeks(-Math.sign(offset));
  }

  return (
    <View style={styles.strip}>
      {isWide && (
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          variant="plain"
          onPress={() => moveByWeeks(-1)}
        />
      )}
      <View style={styles.track}>
        <SwipeSurface
          minOffset={-SWIPE_DISTANCE}
          maxOffset={SWIPE_DISTANCE}
          restOffset={isDragging ? null : 0}
          slideDurationMs={SLIDE_DURATION_MS}
          onDragStart={() => setIsDragging(true)}
          onDragEnd={endDrag}
        >
          <View role="radiogroup" aria-label="Day of the week" style={styles.days}>
            {listDates(getWeekRange(date, weekStart)).map((day) => (
              <WeekStripDay key={day} date={day} isSelected={day === date} onSelect={onSelect} />
            ))}
          </View>
        </SwipeSurface>
      </View>
      {isWide && (
        <IconButton
          icon={ChevronRight}
          label="Next week"
          variant="plain"
          onPress={() => moveByWeeks(1)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  track: { flex: 1, minWidth: DAYS_PER_WEEK * sizes.touchTarget },
  days: { flexDirection: 'row', justifyContent: 'space-around' },
}));
