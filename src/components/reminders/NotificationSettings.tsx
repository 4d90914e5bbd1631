import { selectUser } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { Card } from '@/shared/components/Card';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { TimeField } from '@/shared/components/fields/TimeField';
import { Section } from '@/shared/components/Section';
import { createStyles } from '@/theme/createStyles';
import { updateRow } from '@domain/records/mutations';

import { ReminderDeliveryNotice } from './ReminderDeliveryNotice';

/** The switch and the review time belong to the account. Permission belongs to this device. */
export function NotificationSettings() {
  const styles = useStyles();
  const commit = useCommit();
  const user = useAppSelector(selectUser);
  if (!user) return null;

  return (
    <Section title="Notifications">
      <Card style={styles.card}>
        <SwitchField
          label="Reminders"
          hint="For events, routines, to-dos and your daily review."
          value={user.notify}
          onChange={(notify) => commit([updateRow('users', user.id, { notify })])}
        />
        {user.notify && <ReminderDeliveryNotice />}
        <TimeField
          label="Daily review time"
          placeholder="No daily reminder"
          isClearable
          value={user.review_time}
          onChange={(review_time) => commit([updateRow('users', user.id, { review_time })])}
        />
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
