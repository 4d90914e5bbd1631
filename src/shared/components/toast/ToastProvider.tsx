import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { announceMessage } from '../../announcements';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

type ToastControls = { showToast: (toast: Toast) => void; hideToast: () => void };

type ToastStore = ToastControls & {
  getToast: () => Toast | null;
  subscribe: (listener: () => void) => () => void;
};

// The context's value is constant, because React visits every descendant when a value changes.
const ToastStoreContext = createContext<ToastStore | null>(null);

function createToastStore(): ToastStore {
  const listeners = new Set<() => void>();
  let currentToast: Toast | null = null;

  function setToast(toast: Toast | null) {
    currentToast = toast;
    listeners.forEach((listener) => listener());
  }

  return {
    showToast: setToast,
    hideToast: () => setToast(null),
    getToast: () => currentToast,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

type ToastProviderProps = { children: ReactNode };

/** Holds one toast at a time. The focused `Screen` displays it. */
export function ToastProvider({ children }: ToastProviderProps) {
  const [store] = useState(createToastStore);
  const toast = useSyncExternalStore(store.subscribe, store.getToast);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(
      store.hideToast,
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);

  return <ToastStoreContext value={store}>{children}</ToastStoreContext>;
}

function useToastStore(): ToastStore {
  const store = use(ToastStoreContext);
  if (!store) throw new Error('useToast requires a ToastProvider ancestor.');
  return store;
}

export function useToast(): ToastControls {
  return useToastStore();
}

/** Null unless `isEnabled`, so that a toast does not render the screens that cannot show it. */
export function useCurrentToast(isEnabled: boolean): Toast | null {
  const { subscribe, getToast } = useToastStore();
  return useSyncExternalStore(subscribe, () => (isEnabled ? getToast() : null));
}
