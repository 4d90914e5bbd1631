import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Divider } from './Divider';

type CardListRowProps<Item> = {
  item: Item;
  sectionKey: string;
  isFirst: boolean;
  isLast: boolean;
  style?: ViewStyle;
  renderItem: (item: Item, sectionKey: string) => ReactNode;
};

/** One slice of a section's card. It calls `renderItem` again only if that or `item` changes. */
export function CardListRow<Item>({
  item,
  sectionKey,
  isFirst,
  isLast,
  style,
  renderItem,
}: CardListRowProps<Item>) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow, style]}>
      {renderItem(item, sectionKey)}
      {!isLast && <Divider isInset />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  row: {
    // Stands in for the first row's border, because FlashList ignores height changes of 1 point.
    paddingTop: 1,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstRow: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
