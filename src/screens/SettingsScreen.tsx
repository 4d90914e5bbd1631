import Sparkle from '@lucide/icons/icons/sparkle';
import { router } from 'expo-router';

import { DataSettings } from '@/components/files/DataSettings';
import { NotificationSettings } from '@/components/reminders/NotificationSettings';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DeviceCalendarSettings } from '@/components/settings/DeviceCalendarSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { VERSION_LABEL } from '@/components/settings/version';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { TitleBar } from '@/shared/components/TitleBar';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <TitleBar variant="large" title="Settings" subtitle="Make Waylight yours" />
      <AccountSettings />
      <NotificationSettings />
      <DisplaySettings />
      <DeviceCalendarSettings />
      <DataSettings />
      <AboutSettings />
    </Screen>
  );
}

function AboutSettings() {
  return (
    <Section title="About" detail={VERSION_LABEL}>
      <Card variant="list">
        <ListRow
          title="About Waylight"
          meta="What is stored and sent"
          picture={<Icon icon={Sparkle} />}
          hasChevron
          onPress={() => router.push('/about')}
        />
      </Card>
    </Section>
  );
}
