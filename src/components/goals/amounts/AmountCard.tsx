import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAmountProgress } from '@/hooks/goals/useGoalProgress';
import { useToday } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { formatAmount } from '@/shared/format';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { isCurrencySign } from '@domain/amounts/amounts';
import type { AmountProgress } from '@domain/progress/amountProgress';
import { getForecastDate } from '@domain/progress/forecast';
import type { Goal } from '@domain/records/types';

import { AmountChart } from './AmountChart';
import { describeForecast, describeRemainder, isLongAmount } from './amountLabels';
import type { GoalAction } from '../GoalActionSheet';

/** A longer amount does not fit beside the Log button in the display size. */
const MAX_DISPLAY_LENGTH = 9;

type AmountCardProps = { goal: Goal; onAction: (action: GoalAction) => void };

/** Renders nothing for a goal without a target. */
export function AmountCard({ goal, onAction }: AmountCardProps) {
  const color = useGoalColor(goal.id);
  const progress = useAmountProgress(goal);
  const isLargeText = useIsLargeText();
  if (!progress) return null;

  const isActive = goal.status === 'active';
  const hasHistory = progress.history.length > 0;
  const isStacked = isLargeText || [progress.amount, progress.targetAmount].some(isLongAmount);

  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <AmountFigure goal={goal} progress={progress} />
        {isActive && (
          <Button
            label="Log"
            icon={Plus}
            size="small"
            variant={progress.remainingAmount === 0 ? 'secondary' : 'primary'}
            onPress={() => onAction({ kind: 'log', goal })}
          />
        )}
      </View>
      <ProgressBar label="Towards the target" progress={progress.percent / 100} color={color} />
      {isActive && <AmountOutlook goal={goal} progress={progress} />}
      {isActive && progress.remainingAmount === 0 && (
        <Button label="Mark as achieved" onPress={() => onAction({ kind: 'achieve', goal })} />
      )}
      {hasHistory && <AmountChart goal={goal} progress={progress} color={color} />}
      {hasHistory && !isActive && (
        <TextButton
          label="See what you logged"
          size="small"
          tone="secondary"
          onPress={() => router.push(`/goals/${goal.id}/entries`)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

type AmountPartProps = { goal: Goal; progress: AmountProgress };

function AmountFigure({ goal: { measure, unit }, progress }: AmountPartProps) {
  const hasOwnUnit = measure === 'latest' || isCurrencySign(unit ?? '');
  const amountText = formatAmount(progress.amount, hasOwnUnit ? unit : null);
  const variant = amountText.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display';
  return (
    <View accessible style={styles.figure}>
      <Text variant={variant} style={styles.figureText}>
        {amountText}
      </Text>
      <Text variant="subtitle" tone="secondary" style={styles.figureText}>
        {`${measure === 'total' ? 'of' : 'aiming for'} ${formatAmount(progress.targetAmount, unit)}`}
      </Text>
    </View>
  );
}

function AmountOutlook({ goal, progress }: AmountPartProps) {
  const today = useToday();
  if (progress.remainingAmount === 0) {
    return (
      <Text variant="label" tone="success">
        You’ve reached your target.
      </Text>
    );
  }

  const forecastDate = getForecastDate(goal, progress, today);
  return (
    <View>
      {forecastDate && (
        <Text variant="label" tone={forecastDate <= goal.deadline ? 'success' : 'text'}>
          {describeForecast(forecastDate, goal.deadline, today)}
        </Text>
      )}
      <Text variant="detail" tone="secondary">
        {describeRemainder(goal, progress, today)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.ms, marginBottom: spacing.ms },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  stackedHeader: { gap: spacing.ms },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  figureText: { maxWidth: '100%' },
  link: { marginVertical: -spacing.sm },
});
