import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { formatNumber } from '../format';
import { Card } from './Card';
import { TextButton } from './TextButton';

const PAGE_ROW_COUNT = 20;

type ExpandableCardProps<Item> = Pick<ViewProps, 'role' | 'aria-label'> & {
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
  initialRowCount?: number;
  /** Defaults to the count of hidden rows. */
  expandLabel?: string;
};

/** A list inside a scrolling page, which mounts further rows only on request. */
export function ExpandableCard<Item>({
  items,
  renderItem,
  initialRowCount = 4,
  expandLabel,
  ...cardProps
}: ExpandableCardProps<Item>) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <Card variant="list" {...cardProps}>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <TextButton
          label={expandLabel ?? `${formatNumber(items.length - rowCount)} more`}
          icon={ChevronDown}
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
