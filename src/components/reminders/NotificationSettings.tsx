import BellOff from '@lucide/icons/icons/bell-off';

import { selectUser } from '@/db/selectors/rows';
import { useReminderEngine } from '@/hooks/reminders/useReminderEngine';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useServices } from '@/services/ServicesContext';
import { Card } from '@/shared/components/Card';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { TimeField } from '@/shared/components/fields/TimeField';
import { Notice } from '@/shared/components/Notice';
import { Section } from '@/shared/components/Section';
import { createStyles } from '@/theme/createStyles';
import { updateRow } from '@domain/records/mutations';

import { PermissionNotice } from './PermissionNotice';

/** The switch and the review time belong to the account. Permission belongs to this device. */
export function NotificationSettings() {
  const styles = useStyles();
  const commit = useCommit();
  const user = useAppSelector(selectUser);
  const engine = useReminderEngine();
  const { notifier } = useServices();
  if (!user) return null;

  const deviceNotice =
    engine && notifier ? (
      <PermissionNotice engine={engine} notifier={notifier} />
    ) : (
      <Notice icon={BellOff} message="This browser can’t show reminders. The phone app can." />
    );

  return (
    <Section title="Notifications">
      <Card style={styles.card}>
        <SwitchField
          label="Reminders"
          hint="For events, routines, to-dos and your daily review."
          value={user.notify}
          onChange={(notify) => commit([updateRow('users', user.id, { notify })])}
        />
        {user.notify && deviceNotice}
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
