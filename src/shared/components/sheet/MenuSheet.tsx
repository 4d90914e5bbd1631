import type { LucideIconData } from '@lucide/icons';
import Check from '@lucide/icons/icons/check';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet, type SheetHandle } from './Sheet';

export type MenuItem = {
  label: string;
  detail?: string;
  icon?: LucideIconData;
  iconColor?: string;
  isDestructive?: boolean;
  /** Set on every item to make the menu a single choice. */
  isSelected?: boolean;
  /** Runs after the sheet has closed, so it can navigate or open another sheet. */
  onPress: () => void;
};

type MenuSheetProps = {
  ref?: Ref<SheetHandle>;
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
  /** Rendered below the items. */
  children?: ReactNode;
};

export function MenuSheet({ ref, title, items, onClose, children }: MenuSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  useImperativeHandle(ref, () => ({ close: (afterClose) => sheetRef.current?.close(afterClose) }));
  const isChoice = items.every((item) => item.isSelected !== undefined);
  return (
    <Sheet ref={sheetRef} title={title} onClose={onClose}>
      <View role={isChoice ? 'radiogroup' : undefined} style={styles.list}>
        {items.map((item, index) => (
          <ListRow
            key={index}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? item.isSelected : undefined}
            title={item.label}
            titleTone={item.isDestructive ? 'danger' : 'text'}
            meta={item.detail}
            prefix={
              item.icon && (
                <Icon
                  icon={item.icon}
                  tone={item.isDestructive ? 'danger' : 'accent'}
                  color={item.iconColor}
                />
              )
            }
            suffix={item.isSelected && <Icon icon={Check} />}
            onPress={() => sheetRef.current?.close(item.onPress)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.md } });
