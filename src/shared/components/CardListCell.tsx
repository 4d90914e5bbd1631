import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { getTabOrderProps } from '../useListTabOrder';

type CardListCellProps = ViewProps & { index: number };

/**
 * Sends layout events to the current handler only. They arrive asynchronously, and FlashList
 * throws if an outdated handler reports an index that the list no longer has.
 */
export function CardListCell({ index, onLayout, ...props }: CardListCellProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      onLayout={(event) => onLayoutRef.current?.(event)}
      {...getTabOrderProps(index)}
      {...props}
    />
  );
}
