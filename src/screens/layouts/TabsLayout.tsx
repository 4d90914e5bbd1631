import { Tabs } from 'expo-router/js-tabs';

import { FreezeOnBlur } from '@/components/navigation/FreezeOnBlur';
import { HistoryGate } from '@/components/navigation/HistoryGate';
import { PreloadGate } from '@/components/navigation/PreloadGate';
import { TabBar } from '@/components/navigation/TabBar';
import { TimeZoneWatcher } from '@/components/reminders/TimeZoneWatcher';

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
        <Tabs.Screen name="plan" />
        <Tabs.Screen name="calendar" options={{ lazy: false, freezeOnBlur: false }} />
        <Tabs.Screen name="info" />
        <Tabs.Screen name="settings" />
      </Tabs>
      <TimeZoneWatcher />
    </>
  );
}
