import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { InterfaceProviders } from '@/components/navigation/InterfaceProviders';
import { useServices } from '@/services/ServicesContext';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter?.reportError(error);
  }, [crashReporter, error]);

  return (
    <InterfaceProviders>
      <Screen title="Something went wrong" contentStyle={{ justifyContent: 'center' }}>
        <EmptyState
          picture={<EmptyArt kind="notFound" />}
          title="We lost the path for a moment"
          message="Something went wrong on this screen. Everything you saved is safe."
          action={{ label: 'Try again', onPress: retry }}
        />
      </Screen>
    </InterfaceProviders>
  );
}
