import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { formatWeekdayName } from '@/shared/format';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { getDayOfMonth, getWeekday, type LocalDate } from '@domain/dates/localDate';

function getNumberTone(date: LocalDate, today: LocalDate) {
  if (date === today) return 'accent';
  return date < today ? 'muted' : 'text';
}

export function WeekDayLabel({ date }: { date: LocalDate }) {
  const today = useToday();
  return (
    <>
      <Text
        variant="caption"
        tone={date === today ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {formatWeekdayName(getWeekday(date), 'short')}
      </Text>
      <Text
        variant="button"
        tone={getNumberTone(date, today)}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
    </>
  );
}
