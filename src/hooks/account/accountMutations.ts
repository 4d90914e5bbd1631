import { useMutation } from '@tanstack/react-query';

import { settingsChanged } from '@/db/settingsSlice';
import { createId } from '@/shared/createId';
import type { Runtime } from '@/sync/createRuntime';
import type { ConfirmReplacement } from '@/sync/Session';
import type {
  ChangePasswordRequest,
  Credentials,
  DeleteAccountRequest,
  EmailChangeRequest,
  EmailCodeRequest,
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

export function useSignIn(confirmReplacement: ConfirmReplacement) {
  return useAccountMutation<Credentials>(({ session }, request) =>
    session.signIn(request, confirmReplacement),
  );
}

export function useSignUp(confirmReplacement: ConfirmReplacement) {
  return useAccountMutation<Credentials>(({ session }, request) =>
    session.signUp(request, confirmReplacement),
  );
}

export function useRequestReset() {
  return useAccountMutation<ResetRequest>(({ services, store }, request) => {
    const resetRequesterId = store.getState().settings.resetRequesterId ?? createId();
    store.dispatch(settingsChanged({ resetRequesterId }));
    return services.api.requestReset({ ...request, requester_id: resetRequesterId });
  });
}

export function useConfirmReset() {
  return useAccountMutation<ResetConfirmation>(async ({ services, store }, request) => {
    const { resetRequesterId } = store.getState().settings;
    await services.api.confirmReset({ ...request, requester_id: resetRequesterId ?? undefined });
    store.dispatch(settingsChanged({ resetRequesterId: null }));
  });
}

export function useRequestEmailConfirmation() {
  return useAccountMutation(({ services, session }) =>
    session.sendAuthorized((token) => services.api.requestEmailConfirmation(token)),
  );
}

export function useConfirmEmail() {
  return useAccountMutation<EmailCodeRequest>(({ services, session }, request) =>
    session.updateAccount((token) => services.api.confirmEmail(token, request)),
  );
}

export function useRequestEmailChange() {
  return useAccountMutation<EmailChangeRequest>(({ services, session }, request) =>
    session.sendAuthorized((token) => services.api.requestEmailChange(token, request)),
  );
}

export function useConfirmEmailChange() {
  return useAccountMutation<EmailCodeRequest>(({ services, session }, request) =>
    session.updateAccount((token) => services.api.confirmEmailChange(token, request)),
  );
}

export function useChangePassword() {
  return useAccountMutation<ChangePasswordRequest>(({ session }, request) =>
    session.changePassword(request),
  );
}

/** Discards unsent and rejected changes, so the caller first warns about them. */
export function useSignOut() {
  return useAccountMutation(({ session }) => session.signOut());
}

export function useDeleteAccount() {
  return useAccountMutation<DeleteAccountRequest>(({ session }, request) =>
    session.deleteAccount(request),
  );
}
