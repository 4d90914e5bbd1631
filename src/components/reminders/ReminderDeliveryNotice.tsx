import BellOff from '@lucide/icons/icons/bell-off';

import { selectUser } from '@/db/selectors/rows';
import { useDeliveryProblem } from '@/hooks/reminders/useDeliveryProblem';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useServices } from '@/services/ServicesContext';
import { Notice } from '@/shared/components/Notice';
import { updateRow } from '@domain/records/mutations';

/** Goes below a field in which a reminder is set. Renders nothing if it will arrive on time. */
export function ReminderDeliveryNotice() {
  const commit = useCommit();
  const user = useAppSelector(selectUser);
  const { notifier } = useServices();
  const problem = useDeliveryProblem();

  if (user && !user.notify) {
    const enableReminders = () => commit([updateRow('users', user.id, { notify: true })]);
    return (
      <Notice
        icon={BellOff}
        message="Reminders are switched off in Settings."
        action={{ label: 'Switch them on', onPress: enableReminders }}
      />
    );
  }
  if (!notifier) {
    return (
      <Notice icon={BellOff} message="This browser can’t show reminders. The phone app can." />
    );
  }
  if (problem) {
    const { icon, title, advice, action } = problem;
    return <Notice icon={icon} message={`${title}. ${advice}`} action={action} />;
  }
  if (!notifier.deliversWhenClosed) {
    return <Notice message="In a browser, reminders arrive only while Waylight is open." />;
  }
  return null;
}
