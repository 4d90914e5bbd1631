import type { LucideIconData } from '@lucide/icons';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import Info from '@lucide/icons/icons/info';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { useAnnouncement } from '../announcements';

const VARIANTS = {
  info: { tone: 'accent', icon: Info, role: 'status' },
  success: { tone: 'success', icon: CircleCheck, role: 'status' },
  error: { tone: 'danger', icon: CircleExclamationPoint, role: 'alert' },
} as const;

type NoticeProps = {
  message: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIconData;
  action?: TextButtonProps;
  style?: StyleProp<ViewStyle>;
};

export function Notice({ message, variant = 'info', icon, action, style }: NoticeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { tone, role, icon: defaultIcon } = VARIANTS[variant];
  const tint = {
    borderColor: applyOpacity(colors[tone], 0.3),
    backgroundColor: applyOpacity(colors[tone], 0.07),
  };
  useAnnouncement(variant === 'info' ? null : message);

  return (
    <View role={role} style={[styles.notice, tint, style]}>
      <Icon icon={icon ?? defaultIcon} tone={tone} />
      <View style={styles.content}>
        <Text variant="detail">{message}</Text>
        {action && <TextButton tone={tone} style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
