import { useMutation } from '@tanstack/react-query';

import type { Runtime } from '@/sync/createRuntime';
import type {
  ChangePasswordRequest,
  Credentials,
  DeleteAccountRequest,
  ResetConfirmation,
  ResetRequest,
} from '@domain/sync/protocol';

import { useRuntime } from '../useRuntime';

function useAccountMutation<Request = void>(
  send: (runtime: Runtime, request: Request) => Promise<void>,
) {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (request: Request) => send(runtime, request) });
}

export function useSignIn() {
  return useAccountMutation<Credentials>(({ session }, request) => session.signIn(request));
}

export function useSignUp() {
  return useAccountMutation<Credentials>(({ session }, request) => session.signUp(request));
}

export function useRequestReset() {
  return useAccountMutation<ResetRequest>(({ services }, request) =>
    services.api.requestReset(request),
  );
}

export function useConfirmReset() {
  return useAccountMutation<ResetConfirmation>(({ services }, request) =>
    services.api.confirmReset(request),
  );
}

export function useChangePassword() {
  return useAccountMutation<ChangePasswordRequest>(({ session }, request) =>
    session.changePassword(request),
  );
}

/** Discards unsent changes, so the caller first warns about them. */
export function useSignOut() {
  return useAccountMutation(({ session }) => session.signOut());
}

export function useDeleteAccount() {
  return useAccountMutation<DeleteAccountRequest>(({ session }, request) =>
    session.deleteAccount(request),
  );
}
