import { createContext, type ReactNode } from 'react';

type SheetContextValue = {
  title: string;
  footer: ReactNode;
  requestClose: () => void;
  setFooterHeight: (height: number) => void;
};

/** Null outside a `Sheet`. */
export const SheetContext = createContext<SheetContextValue | null>(null);
