import { createContext, use } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { getTabOrderProps } from '../useListTabOrder';

/** Tells whether the list still has a row at `index`. */
export const HasRowContext = createContext<(index: number) => boolean>(() => false);

type CardListCellProps = ViewProps & { index: number };

export function CardListCell({ index, onLayout, ...props }: CardListCellProps) {
  const hasRow = use(HasRowContext);

  // Layout events are asynchronous, and FlashList throws for an index that it no longer has.
  function handleLayout(event: LayoutChangeEvent) {
    if (hasRow(index)) onLayout?.(event);
  }

  return <View onLayout={handleLayout} {...getTabOrderProps(index)} {...props} />;
}
