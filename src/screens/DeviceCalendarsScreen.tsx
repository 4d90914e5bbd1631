import { Linking, StyleSheet } from 'react-native';

import { useDeviceCalendarSettings } from '@/hooks/deviceCalendars/useDeviceCalendarSettings';
import type { DeviceCalendars } from '@/services/deviceCalendars/DeviceCalendars';
import { useServices } from '@/services/ServicesContext';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { NotFound } from '@/shared/components/NotFound';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { TitleBar } from '@/shared/components/TitleBar';
import { spacing } from '@/theme/tokens';

const TITLE = 'Phone calendars';

export function DeviceCalendarsScreen() {
  const { deviceCalendars } = useServices();
  if (!deviceCalendars) return <NotFound />;
  return (
    <Screen title={TITLE} header={<TitleBar title={TITLE} fallbackHref="/settings" />}>
      <CalendarChoices service={deviceCalendars} />
    </Screen>
  );
}

type CalendarChoicesProps = { service: DeviceCalendars };

function CalendarChoices({ service }: CalendarChoicesProps) {
  const settings = useDeviceCalendarSettings(service);
  const { calendars, chosenIds } = settings;
  const chosenCount = calendars?.filter(({ id }) => chosenIds.includes(id)).length;

  return (
    <>
      <Card style={styles.card}>
        <SwitchField
          label="Show phone calendars"
          hint="Waylight only reads them, and their events never leave this phone."
          value={settings.isEnabled}
          onChange={settings.setEnabled}
        />
        {settings.isPermissionDenied && (
          <Notice
            message="Waylight isn’t allowed to see your calendars. You can allow it in your phone’s settings."
            action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
          />
        )}
        {settings.hasReadFailed && (
          <Notice
            variant="error"
            message="Your calendars couldn’t be read."
            action={{ label: 'Try again', onPress: settings.retryRead }}
          />
        )}
        {calendars?.length === 0 && (
          <Notice message="There are no calendars here yet. Add one in your phone’s calendar app." />
        )}
      </Card>
      {!settings.isEnabled && (
        <EmptyState
          picture={<EmptyArt kind="events" />}
          title="Plan around the rest"
          message="See work and family calendars beside your own plans, so that free time really is free."
        />
      )}
      {calendars && calendars.length > 0 && (
        <Section title="Choose which" detail={`${chosenCount} of ${calendars.length}`}>
          <Card variant="list">
            {calendars.map(({ id, title, accountName }) => (
              <SwitchField
                key={id}
                label={title}
                hint={accountName}
                value={chosenIds.includes(id)}
                onChange={(isChosen) => settings.setCalendarChosen(id, isChosen)}
                style={styles.calendar}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  calendar: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
});
