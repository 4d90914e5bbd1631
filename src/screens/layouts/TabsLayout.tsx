import { Tabs } from 'expo-router/js-tabs';

import { FreezeOnBlur } from '@/components/navigation/FreezeOnBlur';
import { HistoryGate } from '@/components/navigation/HistoryGate';
import { PreloadGate } from '@/components/navigation/PreloadGate';
import { TabBar } from '@/components/navigation/TabBar';
import { TimeZoneWatcher } from '@/components/reminders/TimeZoneWatcher';

const PRELOADED_TAB = { lazy: false, freezeOnBlur: false };

export function TabsLayout() {
  return (
    <>
      <Tabs
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={({ route, children }) =>
          route.name === 'index' ? (
            <FreezeOnBlur>{children}</FreezeOnBlur>
          ) : (
            <PreloadGate>
              <FreezeOnBlur>
                <HistoryGate>{children}</HistoryGate>
              </FreezeOnBlur>
            </PreloadGate>
          )
        }
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="plan" options={PRELOADED_TAB} />
        <Tabs.Screen name="calendar" options={PRELOADED_TAB} />
        <Tabs.Screen name="info" />
        <Tabs.Screen name="settings" />
      </Tabs>
      <TimeZoneWatcher />
    </>
  );
}
