import { usePathname, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { InterfaceProviders } from '@/components/navigation/InterfaceProviders';
import { useServices } from '@/services/ServicesContext';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { goBack } from '@/shared/navigation';

/** Replaces one screen. The navigators stay mounted, so every other screen can still be reached. */
export function CrashScreen(props: ErrorBoundaryProps) {
  const isToday = usePathname() === '/';
  return <CrashMessage {...props} onBack={isToday ? undefined : () => goBack()} />;
}

/** Replaces the root layout and its providers, after an error outside any screen. */
export function RootCrashScreen(props: ErrorBoundaryProps) {
  return (
    <InterfaceProviders>
      <CrashMessage {...props} />
    </InterfaceProviders>
  );
}

type CrashMessageProps = ErrorBoundaryProps & { onBack?: () => void };

function CrashMessage({ error, retry, onBack }: CrashMessageProps) {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter?.reportError(error);
  }, [crashReporter, error]);

  return (
    <Screen title="Something went wrong" contentStyle={styles.content}>
      <EmptyState
        picture={<EmptyArt kind="notFound" />}
        title="We lost the path for a moment"
        message="Something went wrong on this screen. Everything you saved is safe."
        action={{ label: 'Try again', onPress: retry }}
        secondaryAction={onBack && { label: 'Go back', onPress: onBack }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
