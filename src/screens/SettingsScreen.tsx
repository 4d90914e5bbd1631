import { useWindowDimensions } from 'react-native';

import { DataSettings } from '@/components/files/DataSettings';
import { NotificationSettings } from '@/components/reminders/NotificationSettings';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { useIsFirstRender } from '@/shared/useIsFirstRender';

/** The first two sections fill a window up to this height. */
const FIRST_SECTIONS_HEIGHT = 860;

export function SettingsScreen() {
  const { height } = useWindowDimensions();
  const isComplete = !useIsFirstRender() || height > FIRST_SECTIONS_HEIGHT;
  return (
    <Screen title="Settings">
      <TitleBar variant="large" title="Settings" subtitle="Make Waylight yours" />
      <AccountSettings />
      <NotificationSettings />
      {isComplete && (
        <>
          <DisplaySettings />
          <DataSettings />
          <AboutSettings />
        </>
      )}
    </Screen>
  );
}
