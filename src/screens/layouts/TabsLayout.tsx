import { Tabs } from 'expo-router/js-tabs';

import { FreezeOnBlur } from '@/components/navigation/FreezeOnBlur';
import { HistoryGate } from '@/components/navigation/HistoryGate';
import { PreloadGate } from '@/components/navigation/PreloadGate';
import { TabBar } from '@/components/navigation/TabBar';
import { TimeZoneWatcher } from '@/components/reminders/TimeZoneWatcher';
import { createLazyComponent } from '@/shared/createLazyComponent';

const LibraryPreloader = createLazyComponent('LibraryPreloader');

const PRELOADED_TABS = ['plan', 'calendar', 'info', 'settings'];

/** Leaves the first frames to Today, and gives each tab a commit of its own. */
const PRELOAD_INTERVAL_MS = 300;
const LIBRARY_PRELOAD_DELAY_MS = (PRELOADED_TABS.length + 1) * PRELOAD_INTERVAL_MS;

function getPreloadDelayMs(routeName: string): number {
  return (PRELOADED_TABS.indexOf(routeName) + 1) * PRELOAD_INTERVAL_MS;
}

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
            <PreloadGate delayMs={getPreloadDelayMs(route.name)}>
              <FreezeOnBlur>
                <HistoryGate>{children}</HistoryGate>
              </FreezeOnBlur>
            </PreloadGate>
          )
        }
      >
        <Tabs.Screen name="index" />
        {PRELOADED_TABS.map((name) => (
          <Tabs.Screen key={name} name={name} options={{ lazy: false, freezeOnBlur: false }} />
        ))}
      </Tabs>
      <LibraryPreloader delayMs={LIBRARY_PRELOAD_DELAY_MS} />
      <TimeZoneWatcher />
    </>
  );
}
