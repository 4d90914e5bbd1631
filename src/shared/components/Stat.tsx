import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/theme';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';

type StatProps = {
  value: string;
  label: string;
  tone?: Tone;
  align?: 'center';
  style?: StyleProp<ViewStyle>;
};

/** A figure above its label. With large text, the two take a line of their own. */
export function Stat({ value, label, tone, align, style }: StatProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={isLargeText ? styles.line : style}>
      <Text variant="title" tone={tone} align={align}>
        {value}
      </Text>
      <Text variant="detail" tone="secondary" align={align}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
