import { Tabs } from 'expo-router/js-tabs';

import { FreezeOnBlur } from '@/components/navigation/FreezeOnBlur';
import { HistoryGate } from '@/components/navigation/HistoryGate';
import { TabBar } from '@/components/navigation/TabBar';
import { TimeZoneWatcher } from '@/components/reminders/TimeZoneWatcher';

export function TabsLayout() {
  return (
    <>
      <Tabs
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={({ route, children }) => (
          <FreezeOnBlur>
            {route.name === 'index' ? children : <HistoryGate>{children}</HistoryGate>}
          </FreezeOnBlur>
        )}
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="plan" />
        <Tabs.Screen name="calendar" />
        <Tabs.Screen name="info" />
        <Tabs.Screen name="settings" />
      </Tabs>
      <TimeZoneWatcher />
    </>
  );
}
