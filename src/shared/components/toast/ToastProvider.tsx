import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { announceMessage } from '../../announcements';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

type ToastControls = { showToast: (toast: Toast) => void; hideToast: () => void };

// Two contexts, so that showing a toast does not re-render the components that can show one.
const CurrentToastContext = createContext<Toast | null>(null);
const ToastControlsContext = createContext<ToastControls | null>(null);

type ToastProviderProps = { children: ReactNode };

/** Holds one toast at a time. The focused `Screen` displays it. */
export function ToastProvider({ children }: ToastProviderProps) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [controls] = useState<ToastControls>({
    showToast: setToast,
    hideToast: () => setToast(null),
  });

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = use(ToastControlsContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor.');
  return controls;
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}
