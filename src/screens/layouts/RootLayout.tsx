import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { InterfaceProviders } from '@/components/navigation/InterfaceProviders';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { selectSessionStatus } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { useBrandFonts } from '@/theme/fonts';

import { StorageProblemScreen } from '../StorageProblemScreen';

export function RootLayout() {
  const status = useAppSelector(selectSessionStatus);
  const isReady = useBrandFonts() && status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <InterfaceProviders>
      {status === 'storageFailed' || status === 'storeTooNew' ? (
        <StorageProblemScreen />
      ) : (
        <SyncBanner>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={status === 'signedIn'}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'signedOut'}>
              <Stack.Screen name="sign-in" />
              <Stack.Screen name="sign-up" />
              <Stack.Screen name="reset-password" />
            </Stack.Protected>
          </Stack>
        </SyncBanner>
      )}
    </InterfaceProviders>
  );
}
