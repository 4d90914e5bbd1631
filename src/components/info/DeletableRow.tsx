import Trash from '@lucide/icons/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { SwipeRow } from '@/shared/components/SwipeRow';
import { spacing } from '@/theme/tokens';
import type { Id } from '@domain/records/ids';

type DeletableRowProps = {
  id: Id;
  /** Completes the button's accessible name, after "Delete". */
  name: string;
  onDelete: () => void;
  children: ReactNode;
};

/** Adds a delete button, and the swipe that does the same, to a row. */
export function DeletableRow({ id, name, onDelete, children }: DeletableRowProps) {
  return (
    <SwipeRow
      itemKey={id}
      rightActions={[{ label: 'Delete', icon: Trash, tone: 'danger', onPress: onDelete }]}
    >
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        <IconButton icon={Trash} label={`Delete ${name}`} variant="plain" onPress={onDelete} />
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, marginRight: -spacing.ms },
});
