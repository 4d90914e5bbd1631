import { useAndroidBackHandler } from '@/shared/useAndroidBackHandler';

import type { ListKeyHandlers } from './listKeys';

/** Android's back button leaves selection or search before it leaves the screen. */
export function useListKeys({ dismissMode }: ListKeyHandlers): void {
  useAndroidBackHandler(dismissMode);
}
