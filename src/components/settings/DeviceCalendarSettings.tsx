import CalendarDays from '@lucide/icons/icons/calendar-days';
import { router } from 'expo-router';

import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { useServices } from '@/services/ServicesContext';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { formatCount } from '@domain/text/text';

export function DeviceCalendarSettings() {
  const { deviceCalendars } = useServices();
  const [calendarIds] = useDeviceSetting('deviceCalendarIds');
  if (!deviceCalendars) return null;

  return (
    <Section title="Calendar">
      <Card variant="list">
        <ListRow
          title="Phone calendars"
          meta={
            calendarIds?.length
              ? `${formatCount(calendarIds.length, 'calendar')} chosen`
              : 'Show their events beside your own'
          }
          picture={<Icon icon={CalendarDays} />}
          hasChevron
          onPress={() => router.push('/phone-calendars')}
        />
      </Card>
    </Section>
  );
}
