import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type PickerGridProps = {
  /** The accessible name. */
  label: string;
  role?: 'radiogroup' | 'group';
  columnCount: number;
  /** Null leaves a cell empty. */
  cells: readonly ReactNode[];
};

export function PickerGrid({ label, role = 'radiogroup', columnCount, cells }: PickerGridProps) {
  // Rounding down keeps the last column from wrapping.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {cells.map((cell, index) => (
        <View key={index} style={{ width }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-around' },
});
