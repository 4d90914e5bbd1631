import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { Icon } from '@/shared/components/Icon';
import type { Id } from '@domain/records/ids';

const FLAG_SIZE = 11;

type DeadlineFlagProps = {
  goalId: Id;
  /** The diameter of the day number, at whose upper right the flag stands. */
  numberSize: number;
};

export function DeadlineFlag({ goalId, numberSize }: DeadlineFlagProps) {
  const color = useGoalColor(goalId);
  return (
    <View style={[styles.flag, { marginLeft: numberSize / 2 - 2 }]}>
      <Icon icon={Flag} size={FLAG_SIZE} color={color} strokeWidth={2.5} />
    </View>
  );
}

const styles = StyleSheet.create({ flag: { position: 'absolute', top: 1, left: '50%' } });
