import Bell from '@lucide/icons/icons/bell';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { router } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectRoutineLog } from '@/db/selectors/routines';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { MetaItem } from '@/shared/components/MetaItem';
import { formatTime } from '@/shared/format';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { spacing } from '@/theme/tokens';
import type { Session } from '@domain/calendar/sessions';
import { describePeriodCount } from '@domain/routines/dueRule';

import { SessionMenu } from './SessionMenu';
import { RoutineCheckbox } from '../routines/RoutineCheckbox';

type SessionRowProps = { session: Session; timeColumn: ReactNode };

export function SessionRow({ session, timeColumn }: SessionRowProps) {
  const { routine, date } = session;
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const log = useAppSelector((state) => selectRoutineLog(state, routine.id));
  const color = useGoalColor(routine.goal_id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!log) return null;

  return (
    <>
      <ListRow
        title={routine.title}
        leading={
          <>
            {timeColumn}
            <RoutineCheckbox log={log} date={date} color={color} />
          </>
        }
        meta={
          <>
            {!timeColumn && routine.reminder_time && (
              <MetaItem icon={Bell} label={formatTime(routine.reminder_time)} />
            )}
            <MetaItem color={color} label="Planned" />
            <MetaItem label={describePeriodCount(log, date, today, weekStart)} />
          </>
        }
        trailing={
          <IconButton
            icon={Ellipsis}
            label={`Actions for ${routine.title}`}
            variant="plain"
            onPress={() => setIsMenuOpen(true)}
            style={styles.menuButton}
          />
        }
        onPress={() => router.push(`/routines/${routine.id}`)}
      />
      {isMenuOpen && <SessionMenu session={session} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.ms },
});
