import Plus from '@lucide/icons/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import type { Id } from '@domain/records/ids';
import type { TodoListRow } from '@domain/records/types';

import { ListDot } from '../ListDot';

const MAX_TAB_WIDTH = 160;

/** How much of the preceding tabs stays visible when the selected tab scrolls into view. */
const SCROLL_MARGIN = 96;

type ListTabsProps = {
  lists: readonly TodoListRow[];
  /** Null selects all lists. */
  value: Id | null;
  onChange: (listId: Id | null) => void;
  onAdd: () => void;
};

export function ListTabs({ lists, value, onChange, onAdd }: ListTabsProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<ReadonlyMap<Id | null, number>>(new Map());
  const selectedOffset = tabOffsets.get(value) ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  function renderTab(list: TodoListRow | null) {
    const id = list?.id ?? null;
    const isSelected = id === value;
    return (
      <Touchable
        key={id ?? 'all'}
        role="radio"
        aria-checked={isSelected}
        haptic="selection"
        onPress={() => onChange(id)}
        onLayout={({ nativeEvent: { layout } }) =>
          setTabOffsets((offsets) => new Map(offsets).set(id, layout.x))
        }
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        {list && <ListDot list={list} />}
        <Text
          variant="label"
          tone={isSelected ? 'text' : 'secondary'}
          numberOfLines={1}
          style={styles.label}
        >
          {list?.title ?? 'All lists'}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label="List"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {[null, ...lists].map(renderTab)}
      </ScrollView>
      <IconButton icon={Plus} label="New list" variant="plain" tone="accent" onPress={onAdd} />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tabs: { gap: spacing.md },
  tab: {
    minWidth: sizes.touchTarget,
    maxWidth: MAX_TAB_WIDTH,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  selectedTab: { borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
