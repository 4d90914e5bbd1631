import { createContext, use } from 'react';

import type { Runtime } from '@/sync/createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider');
  return runtime;
}
