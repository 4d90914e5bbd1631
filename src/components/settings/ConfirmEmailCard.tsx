import Mail from '@lucide/icons/icons/mail';
import X from '@lucide/icons/icons/x';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { accountUpdated } from '@/db/replica/actions';
import { selectIsConfirmEmailCardDue } from '@/db/selectors/session';
import { selectAccount } from '@/db/selectors/sync';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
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

/** Asks for the sign-up code. Renders nothing unless `selectIsConfirmEmailCardDue`. */
export function ConfirmEmailCard() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const account = useAppSelector(selectAccount);
  const isDue = useAppSelector((state) => selectIsConfirmEmailCardDue(state, today));
  if (!account || !isDue) return null;

  const { userId, email } = account;
  const hideCard = () =>
    dispatch(accountUpdated({ userId, emailCardHiddenUntil: addDays(today, HIDDEN_DAY_COUNT) }));

  return (
    <Card style={styles.card}>
      {!isLargeText && <IconCircle icon={Mail} size={sizes.chip} />}
      <View style={styles.body}>
        <Text variant="rowTitle" headingLevel={2} style={styles.title}>
          Is this your e-mail?
        </Text>
        <Text variant="subtitle" tone="accent">
          {email}
        </Text>
        <Text variant="detail" tone="secondary">
          Confirm it with a code, so that you can always get back in.
        </Text>
        <View style={styles.actions}>
          <TextButton label="Enter code" onPress={() => router.push('/confirm-email')} />
          <TextButton
            label="Change e-mail"
            tone="secondary"
            onPress={() => router.push('/change-email')}
          />
        </View>
      </View>
      <IconButton
        icon={X}
        label="Ask again in a week"
        variant="plain"
        style={styles.close}
        onPress={hideCard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.ms, marginTop: spacing.md, paddingBottom: spacing.xs },
  body: { flex: 1, gap: spacing.xxs },
  title: { marginRight: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  close: { position: 'absolute', top: 0, right: 0 },
});
