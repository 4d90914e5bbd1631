import { Tabs } from 'expo-router/js-tabs';

import { CoveredEditorBanner } from '@/components/navigation/CoveredEditorBanner';
import { HistoryGate } from '@/components/navigation/HistoryGate';
import { ScreenContainer } from '@/components/navigation/ScreenContainer';
import { TabBar } from '@/components/navigation/TabBar';
import { TimeZoneWatcher } from '@/components/reminders/TimeZoneWatcher';

export function TabsLayout() {
  return (
    <CoveredEditorBanner>
      <Tabs
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={({ route, children }) => (
          <ScreenContainer>
            {route.name === 'index' ? children : <HistoryGate>{children}</HistoryGate>}
          </ScreenContainer>
        )}
      >
        <Tabs.Screen name="index" />
      </Tabs>
      <TimeZoneWatcher />
    </CoveredEditorBanner>
  );
}
