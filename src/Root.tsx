import { ExpoRoot } from 'expo-router';

import { RuntimeProvider } from './components/sync/RuntimeProvider';
import type { Runtime } from './sync/createRuntime';

const routes = require.context('./app');

type RootProps = { runtime: Runtime };

export function Root({ runtime }: RootProps) {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}
