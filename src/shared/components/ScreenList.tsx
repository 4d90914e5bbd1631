import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

import { getTabOrderProps, useListTabOrder } from '../useListTabOrder';
import { useScrollPadding } from './Screen';

// The web reports every scroll as a drag, including the one that reveals a new row.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

// New rows at the top must scroll into view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** Tells whether the list still has a row at `index`. */
const HasRowContext = createContext<(index: number) => boolean>(() => false);

export type ScreenListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** The list scrolls to the top when this changes, as it should for a new query or filter. */
  scrollResetKey?: string;
};

/** The virtualized content of a `<Screen isScrollable={false}>`. */
export function ScreenList<Item>({ ref, scrollResetKey, ...props }: ScreenListProps<Item>) {
  const paddingBottom = useScrollPadding();
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<Item>>(null);
  const appliedResetKeyRef = useRef(scrollResetKey);

  useListTabOrder(containerRef);
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(
    ref,
    () => listRef.current,
  );

  useEffect(() => {
    if (scrollResetKey === appliedResetKeyRef.current) return;
    appliedResetKeyRef.current = scrollResetKey;
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <View ref={containerRef} style={styles.list}>
      <HasRowContext value={(index) => listRef.current?.getLayout(index) !== undefined}>
        <FlashList
          ref={listRef}
          CellRendererComponent={ListCell}
          maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
          contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
          {...props}
        />
      </HasRowContext>
    </View>
  );
}

export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const hasRow = use(HasRowContext);

  // Layout events are asynchronous, and FlashList throws for an index that it no longer has.
  function handleLayout(event: LayoutChangeEvent) {
    if (hasRow(index)) onLayout?.(event);
  }

  return <View onLayout={handleLayout} {...getTabOrderProps(index)} {...props} />;
}

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -spacing.md } });
