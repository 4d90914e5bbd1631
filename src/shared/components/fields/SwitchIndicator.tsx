import { Switch } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

export type SwitchIndicatorProps = { isOn: boolean };

export function SwitchIndicator({ isOn }: SwitchIndicatorProps) {
  const { colors } = useTheme();
  return (
    <Switch
      value={isOn}
      trackColor={{ false: colors.controlBorder, true: colors.accent }}
      ios_backgroundColor={colors.controlBorder}
      thumbColor={colors.thumb}
    />
  );
}
