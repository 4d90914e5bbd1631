import Mail from '@lucide/icons/icons/mail';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { IconCircle } from '@/shared/components/IconCircle';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/theme/tokens';

type EmailSummaryProps = { email: string; message: string };

/** Shows an address in full and large enough for a typing mistake to stand out. */
export function EmailSummary({ email, message }: EmailSummaryProps) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={Mail} />
      <Text variant="heading" align="center" style={styles.text}>
        {email}
      </Text>
      <Text variant="detail" tone="secondary" align="center" style={styles.text}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  text: { alignSelf: 'stretch' },
});
