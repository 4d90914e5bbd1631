import Flame from '@lucide/icons/icons/flame';
import { StyleSheet, View } from 'react-native';

import { MetaItem } from '@/shared/components/MetaItem';
import { describeStreak, formatStreak, type Streak } from '@domain/routines/streaks';

type StreakLabelProps = { streak: Streak; color: string };

/** Keeps its width while the streak is empty, so that a check never re-wraps the text beside it. */
export function StreakLabel({ streak, color }: StreakLabelProps) {
  if (streak.length === 0) return <View style={styles.label} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`Streak of ${describeStreak(streak)}`}
      style={styles.label}
    >
      <MetaItem icon={Flame} label={formatStreak(streak)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 54, alignItems: 'flex-end' } });
