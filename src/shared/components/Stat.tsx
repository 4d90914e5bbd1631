import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/theme';

import { Text } from './Text';

type StatProps = {
  value: string;
  label: string;
  tone?: Tone;
  align?: 'center';
  style?: StyleProp<ViewStyle>;
};

export function Stat({ value, label, tone, align, style }: StatProps) {
  return (
    <View accessible style={style}>
      <Text variant="title" tone={tone} align={align}>
        {value}
      </Text>
      <Text variant="detail" tone="secondary" align={align}>
        {label}
      </Text>
    </View>
  );
}
