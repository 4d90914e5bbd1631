import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { selectDeviceKey } from '@/db/selectors/session';
import { settingsChanged } from '@/db/settingsSlice';
import type { AppStore } from '@/db/store';
import { getApiFailure } from '@/services/api/ApiError';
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

/**
 * For a request that the server refuses once it has applied it. If a refusal follows a request that
 * got no response, `resume` continues on the assumption that `unansweredRequest` was applied.
 */
function useResumableMutation<Request>(
  send: (runtime: Runtime, request: Request) => Promise<void>,
  resume: (runtime: Runtime, request: Request, unansweredRequest: Request) => Promise<void>,
) {
  const unansweredRequestRef = useRef<Request>(null);
  return useAccountMutation<Request>((runtime, request) =>
    send(runtime, request).catch((error) => {
      const kind = getApiFailure(error)?.kind;
      if (kind === 'unreachable' || kind === 'timeout' || kind === 'unavailable') {
        unansweredRequestRef.current = request;
      }
      if (kind !== 'refused' || !unansweredRequestRef.current) throw error;
      return resume(runtime, request, unansweredRequestRef.current).catch(() =>
        Promise.reject(error),
      );
    }),
  );
}

/** The fields that identify this device in both requests of a password reset. */
function identifyRequester(store: AppStore) {
  const resetRequesterId = store.getState().settings.resetRequesterId ?? createId();
  store.dispatch(settingsChanged({ resetRequesterId }));
  return { requester_id: resetRequesterId, device_key: selectDeviceKey(store.getState()) };
}

export function useSignIn(confirmReplacement: ConfirmReplacement) {
  return useAccountMutation<Credentials>(async ({ session, store }, request) => {
    const device_key = selectDeviceKey(store.getState());
    await session.signIn({ ...request, device_key }, confirmReplacement);
    store.dispatch(settingsChanged({ lastDeviceKey: null }));
  });
}

export function useSignUp(confirmReplacement: ConfirmReplacement) {
  return useResumableMutation<Credentials>(
    ({ session }, request) => session.signUp(request, confirmReplacement),
    ({ session }, request) => session.signIn(request),
  );
}

export function useRequestReset() {
  return useAccountMutation<ResetRequest>(({ services, store }, request) =>
    services.api.requestReset({ ...request, ...identifyRequester(store) }),
  );
}

export function useConfirmReset() {
  return useAccountMutation<ResetConfirmation>(async ({ services, store }, request) => {
    await services.api.confirmReset({ ...request, ...identifyRequester(store) });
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
  return useResumableMutation<ChangePasswordRequest>(
    ({ session }, request) => session.changePassword(request),
    ({ session }, request, { new_password }) =>
      session.changePassword({ ...request, current_password: new_password }),
  );
}

/** Discards unsent and rejected changes, so the caller first warns about them. */
export function useSignOut() {
  return useAccountMutation(({ session, store }) => {
    store.dispatch(settingsChanged({ lastDeviceKey: selectDeviceKey(store.getState()) ?? null }));
    return session.signOut();
  });
}

export function useDeleteAccount() {
  return useAccountMutation<DeleteAccountRequest>(({ session }, request) =>
    session.deleteAccount(request),
  );
}
