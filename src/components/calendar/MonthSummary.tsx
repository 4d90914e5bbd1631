import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { MoodLine } from '@/components/diary/MoodLine';
import { selectMonthTotals } from '@/db/selectors/calendar';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Section } from '@/shared/components/Section';
import { Stat } from '@/shared/components/Stat';
import { formatMonthName, formatNumber } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { getMonth, getMonthRange, type Month } from '@domain/dates/localDate';
import { formatPercent, getPercent } from '@domain/progress/progress';
import { pluralizeNoun } from '@domain/text/text';

type MonthSummaryProps = { month: Month };

export function MonthSummary({ month }: MonthSummaryProps) {
  const styles = useStyles();
  const today = useToday();
  const totals = useAppSelector((state) => selectMonthTotals(state, month, today), shallowEqual);
  if (month > getMonth(today)) return null;

  return (
    <Section
      title={`${formatMonthName(month)} ${month === getMonth(today) ? 'so far' : 'in review'}`}
    >
      <Card style={styles.card}>
        <View style={styles.stats}>
          <Stat
            value={formatPercent(getPercent(totals.keptRoutineCount, totals.dueRoutineCount))}
            label="routines kept"
          />
          <Stat
            value={formatNumber(totals.doneTodoCount)}
            label={pluralizeNoun(totals.doneTodoCount, 'to-do done', 'to-dos done')}
          />
          <Stat
            value={formatNumber(totals.diaryEntryCount)}
            label={pluralizeNoun(totals.diaryEntryCount, 'day written', 'days written')}
          />
        </View>
        <Divider />
        <MoodLine range={getMonthRange(`${month}-01`)} />
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
