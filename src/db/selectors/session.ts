import { createSelector } from '@reduxjs/toolkit';

import { deriveDeviceKey } from '@domain/accounts/deviceKey';
import { toLocalDate } from '@domain/dates/instant';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';

import type { RootState } from '../store';
import { selectUser } from './rows';
import { selectAccount } from './sync';

/** Whether Today has a reason to show `ConfirmEmailCard`. It never has on the day of the sign-up. */
export function selectIsConfirmEmailCardDue(state: RootState, today: LocalDate): boolean {
  const account = selectAccount(state);
  const user = selectUser(state);
  if (!user || account?.isEmailConfirmed !== false) return false;
  return toLocalDate(user.created_at) < today && (account.emailCardHiddenUntil ?? today) <= today;
}

/** The key of the account that this device holds, or else held last. */
export function selectDeviceKey({ settings, sync }: RootState): Id | undefined {
  return sync.account
    ? deriveDeviceKey(sync.account.userId)
    : (settings.lastDeviceKey ?? undefined);
}

/** The drafts of the stored account only. */
export const selectEditorDrafts = createSelector(
  [(state: RootState) => state.sync.editorDrafts, (state: RootState) => state.sync.account?.userId],
  (drafts, userId) => drafts.filter((draft) => draft.userId === userId),
);
