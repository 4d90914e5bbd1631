import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Card } from '@/shared/components/Card';
import { TextButton } from '@/shared/components/TextButton';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

type ExpandableCardProps<Item> = {
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
  expandLabel: string;
};

/** A list inside a scrolling page, which mounts further rows only on request. */
export function ExpandableCard<Item>({
  items,
  renderItem,
  expandLabel,
}: ExpandableCardProps<Item>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card variant="list">
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <TextButton
          label={expandLabel}
          icon={ChevronDown}
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
