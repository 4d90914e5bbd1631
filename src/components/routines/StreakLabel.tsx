import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { MetaItem } from '@/shared/components/MetaItem';
import { describeStreak, formatStreak, type Streak } from '@domain/routines/streaks';

type StreakLabelProps = { streak: Streak; color: string };

export function StreakLabel({ streak, color }: StreakLabelProps) {
  if (streak.length === 0) return null;
  return (
    <View accessible role="img" aria-label={`Streak of ${describeStreak(streak)}`}>
      <MetaItem icon={Flame} label={formatStreak(streak)} color={color} />
    </View>
  );
}
