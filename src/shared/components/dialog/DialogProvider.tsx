import {
  createContext,
  use,
  useEffect,
  useId,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import type { DialogOption, DialogRequest } from './dialogRequest';
import { DialogView } from './DialogView';
import { createId } from '../../createId';

type DialogActions = {
  openDialog: (request: DialogRequest) => Promise<number | null>;
  /** Closes the open dialog, if any, as if the user had cancelled it. */
  cancelDialog: () => void;
};

type OutletState = {
  dialog: ReactNode;
  topOutletId: string | undefined;
  setOutletIds: Dispatch<SetStateAction<string[]>>;
};

const DialogActionsContext = createContext<DialogActions | null>(null);
const OutletContext = createContext<OutletState | null>(null);

type DialogProviderProps = { children: ReactNode };

export function DialogProvider({ children }: DialogProviderProps) {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const resolveRef = useRef<(optionIndex: number | null) => void>(null);

  function settleDialog(optionIndex: number | null) {
    setDialog(null);
    resolveRef.current?.(optionIndex);
  }

  function cancelDialog() {
    settleDialog(null);
  }

  function openDialog(request: DialogRequest): Promise<number | null> {
    cancelDialog();
    setDialog(<DialogView key={createId()} request={request} onResult={settleDialog} />);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  return (
    <DialogActionsContext value={{ openDialog, cancelDialog }}>
      <OutletContext value={{ dialog, topOutletId: outletIds.at(-1), setOutletIds }}>
        {children}
        {outletIds.length === 0 && dialog}
      </OutletContext>
    </DialogActionsContext>
  );
}

type DialogOutletProps = {
  /** Holds the dialog back. iOS leaves a modal on screen if it unmounts while presenting another. */
  isClosing: boolean;
};

/** Shows the dialog from within a modal. iOS presents a modal only from the topmost one. */
export function DialogOutlet({ isClosing }: DialogOutletProps) {
  const outletId = useId();
  const state = use(OutletContext);
  const setOutletIds = state?.setOutletIds;

  useEffect(() => {
    setOutletIds?.((ids) => [...ids, outletId]);
    return () => setOutletIds?.((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  if (isClosing || state?.topOutletId !== outletId) return null;
  return state.dialog;
}

/** True while a dialog or a sheet is open. Every sheet mounts a `DialogOutlet`. */
export function useIsModalOpen(): boolean {
  const state = use(OutletContext);
  return state !== null && (state.dialog !== null || state.topOutletId !== undefined);
}

type ConfirmRequest = Omit<DialogRequest, 'options'> & {
  confirmLabel: string;
  isDestructive?: boolean;
};

type ChoiceRequest<Value> = Omit<DialogRequest, 'options'> & {
  options: readonly (DialogOption & { value: Value })[];
};

function createDialogControls({ openDialog, cancelDialog }: DialogActions) {
  async function confirm({
    confirmLabel,
    isDestructive,
    ...request
  }: ConfirmRequest): Promise<boolean> {
    const optionIndex = await openDialog({
      ...request,
      options: [{ label: confirmLabel, isDestructive }],
    });
    return optionIndex !== null;
  }

  /** Resolves to null when the user cancels. */
  async function choose<const Value>(request: ChoiceRequest<Value>): Promise<Value | null> {
    const optionIndex = await openDialog(request);
    return optionIndex === null ? null : (request.options[optionIndex]?.value ?? null);
  }

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: 'Discard changes?',
      message: 'Your changes haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  return { confirm, choose, confirmDiscard, cancelDialog };
}

export function useDialog() {
  const actions = use(DialogActionsContext);
  if (!actions) throw new Error('useDialog requires a DialogProvider ancestor.');
  return createDialogControls(actions);
}
