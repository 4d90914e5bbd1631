import { BreakMark } from '@/components/breaks/BreakMark';
import { selectIsWholeDayBreak } from '@/db/selectors/routines';
import { useDayCompletion } from '@/hooks/routines/useDayCompletion';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Ring } from '@/shared/components/Ring';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatLongDate, formatWeekdayName } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { getDayOfMonth, getWeekday, type LocalDate } from '@domain/dates/localDate';
import { describeCompletion, getCompletionShare } from '@domain/routines/dueRule';

const RING_SIZE = 34;
const STROKE_WIDTH = 2;

type WeekStripDayProps = {
  date: LocalDate;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
};

export function WeekStripDay({ date, isSelected, onSelect }: WeekStripDayProps) {
  const styles = useStyles();
  const today = useToday();
  const completion = useDayCompletion(date);
  const isBreak = useAppSelector((state) => selectIsWholeDayBreak(state, date));
  const isToday = date === today;
  const labelParts = [
    formatLongDate(date, today),
    isToday && 'today',
    isBreak && 'on a break',
    date <= today && completion.totalCount > 0 && describeCompletion(completion),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      haptic="selection"
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text
        variant={isToday ? 'label' : 'detail'}
        tone={isToday ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {formatWeekdayName(getWeekday(date), 'narrow')}
      </Text>
      <Ring size={RING_SIZE} strokeWidth={STROKE_WIDTH} progress={getCompletionShare(completion)}>
        {isBreak && <BreakMark />}
        <Text
          variant="numeral"
          tone={isToday && !isSelected ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </Ring>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  day: {
    flex: 1,
    maxWidth: sizes.button,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs + spacing.xxs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.page,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
