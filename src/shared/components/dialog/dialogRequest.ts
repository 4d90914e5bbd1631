import { useState } from 'react';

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
  /** Receives the index of the chosen option, or null when the dialog is cancelled. */
  onResult: (optionIndex: number | null) => void;
};

/** The state that the phone and web dialogs share. */
export function useDialogState({ request, onResult }: DialogViewProps) {
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function selectOption(optionIndex: number) {
    if (isBusy) return;
    if (!request.submitPassword) return onResult(optionIndex);

    setIsBusy(true);
    const message = await request.submitPassword(password);
    setIsBusy(false);
    setError(message);
    if (message === null) onResult(optionIndex);
  }

  function cancelDialog() {
    if (!isBusy) onResult(null);
  }

  return { password, setPassword, error, isBusy, selectOption, cancelDialog };
}
