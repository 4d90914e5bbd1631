import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { IconButton } from '@/shared/components/IconButton';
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

type WeekStripProps = { date: LocalDate; onSelect: (date: LocalDate) => void };

/** The week of `date`. A swipe turns the week; narrow windows rely on the day picker for arrows. */
export function WeekStrip({ date, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const weekStart = useAppSelector(selectWeekStart);
  const isWide = useIsWideWindow();

  const moveByWeeks = (weekCount: number) => onSelect(addDays(date, weekCount * DAYS_PER_WEEK));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX, velocityX }) => moveByWeeks(-Math.sign(translationX || velocityX)));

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
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          role="radiogroup"
          aria-label="Day of the week"
          collapsable={false}
          style={styles.days}
        >
          {listDates(getWeekRange(date, weekStart)).map((day) => (
            <WeekStripDay key={day} date={day} isSelected={day === date} onSelect={onSelect} />
          ))}
        </View>
      </GestureDetector>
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
  days: {
    flex: 1,
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
}));
