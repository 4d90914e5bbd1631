import type { LucideIconData } from '@lucide/icons';
import Check from '@lucide/icons/icons/check';
import { createContext, use, useEffect, useRef } from 'react';
import { View, type CellRendererProps } from 'react-native';

import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { enterOptionList } from './enterOptionList';

export type SelectOption<Value> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIconData;
  /** The color of `icon`. */
  color?: string;
  /** The field looks empty while this option is selected. */
  isPlaceholder?: boolean;
};

type Selection = { label: string; selectedIndex: number; selectIndex: (index: number) => void };

export const SelectionContext = createContext<Selection | null>(null);

export function SelectOptionCell({
  item,
  index,
  onLayout,
}: CellRendererProps<SelectOption<unknown>>) {
  const selection = use(SelectionContext);
  const rowRef = useRef<View>(null);
  const label = selection?.label ?? '';
  const isSelected = index === selection?.selectedIndex;
  const hasInitialFocus = index === Math.max(selection?.selectedIndex ?? 0, 0);

  useEffect(() => {
    if (!hasInitialFocus) return;
    // The modal records the element to return the focus to in this same commit.
    const frame = requestAnimationFrame(() => {
      if (rowRef.current) enterOptionList(rowRef.current, label);
    });
    return () => cancelAnimationFrame(frame);
  }, [hasInitialFocus, label]);

  return (
    <View onLayout={onLayout}>
      {index > 0 && <Divider isInset />}
      <ListRow
        ref={rowRef}
        role="radio"
        aria-checked={isSelected}
        title={item.label}
        meta={item.detail}
        prefix={item.icon && <Icon icon={item.icon} color={item.color} />}
        suffix={isSelected && <Icon icon={Check} />}
        onPress={() => selection?.selectIndex(index)}
      />
    </View>
  );
}
