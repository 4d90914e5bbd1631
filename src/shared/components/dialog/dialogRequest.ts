import { useState } from 'react';

import { useDoubleTapGuard } from '../../doubleTap/DoubleTapGuard';

export type DialogOption = { label: string; isDestructive?: boolean };

export type DialogRequest = {
  title: string;
  message?: string;
  cancelLabel?: string;
  options: readonly DialogOption[];
  /** Adds a password input. Resolves to an error message, or to null to close the dialog. */
  submitPassword?: (password: string) => Promise<string | null>;
};

export type DialogViewProps = {
  request: DialogRequest;
  /** Called once the dialog has left the screen. `optionIndex` is null if it was cancelled. */
  onResult: (optionIndex: number | null) => void;
};

/** The state that the phone and web dialogs share. */
export function useDialogState({ request, onResult }: DialogViewProps) {
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState<{ optionIndex: number | null } | null>(null);
  useDoubleTapGuard(result ? 'hidden' : 'visible');

  async function selectOption(optionIndex: number) {
    if (isBusy || result) return;
    if (!request.submitPassword) return setResult({ optionIndex });

    setIsBusy(true);
    const message = await request.submitPassword(password);
    setIsBusy(false);
    setError(message);
    if (message === null) setResult({ optionIndex });
  }

  function cancelDialog() {
    if (!isBusy && !result) setResult({ optionIndex: null });
  }

  function reportResult() {
    onResult(result?.optionIndex ?? null);
  }

  return {
    isVisible: result === null,
    password,
    setPassword,
    error,
    isBusy,
    selectOption,
    cancelDialog,
    reportResult,
  };
}
