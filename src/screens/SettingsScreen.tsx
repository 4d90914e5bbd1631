import { DataSettings } from '@/components/files/DataSettings';
import { NotificationSettings } from '@/components/reminders/NotificationSettings';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DeviceCalendarSettings } from '@/components/settings/DeviceCalendarSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { Screen } from '@/shared/components/Screen';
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
