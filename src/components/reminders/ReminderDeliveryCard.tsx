import X from '@lucide/icons/icons/x';
import { StyleSheet, View } from 'react-native';

import { useDeliveryProblem, useIsReminderCardDue } from '@/hooks/reminders/useDeliveryProblem';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { IconCircle } from '@/shared/components/IconCircle';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import { addDays } from '@domain/dates/localDate';

const HIDDEN_DAY_COUNT = 7;

/** Renders nothing unless `useIsReminderCardDue`. It appears late, so place it after the routines. */
export function ReminderDeliveryCard() {
  const isDue = useIsReminderCardDue();
  const problem = useDeliveryProblem();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [, setHiddenUntil] = useDeviceSetting('reminderCardHiddenUntil');
  if (!isDue || !problem) return null;

  return (
    <Card style={styles.card}>
      {!isLargeText && <IconCircle icon={problem.icon} size={sizes.chip} />}
      <View style={styles.body}>
        <Text variant="rowTitle" headingLevel={2} style={styles.title}>
          {problem.title}
        </Text>
        <Text variant="detail" tone="secondary">
          {problem.advice}
        </Text>
        {problem.action && <TextButton {...problem.action} style={styles.action} />}
      </View>
      <IconButton
        icon={X}
        label="Hide for a week"
        variant="plain"
        style={styles.close}
        onPress={() => setHiddenUntil(addDays(today, HIDDEN_DAY_COUNT))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.ms, marginTop: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
  title: { marginRight: spacing.lg },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.ms },
  close: { position: 'absolute', top: 0, right: 0 },
});
