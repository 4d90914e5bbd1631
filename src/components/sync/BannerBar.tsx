import type { LucideIconData } from '@lucide/icons';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/shared/announcements';
import { Icon } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { TextButton, type TextButtonProps } from '@/shared/components/TextButton';
import { BarScope } from '@/theme/BarScope';
import { createStyles } from '@/theme/createStyles';

export type BannerBarProps = {
  icon: LucideIconData;
  message: string;
  variant?: 'info' | 'error';
  /** 0–1. */
  progress?: number;
  action?: TextButtonProps;
};

/** A strip at the top of the window, which extends under the status bar. */
export function BannerBar({ icon, message, variant = 'info', progress, action }: BannerBarProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isError = variant === 'error';
  useAnnouncement(message);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? 'assertive' : 'polite'}
      style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <BarScope>
        <View style={styles.row}>
          <Icon icon={icon} tone={isError ? 'danger' : 'accent'} />
          <View style={styles.content}>
            <Text variant="detail" numberOfLines={4}>
              {message}
            </Text>
            {progress !== undefined && <ProgressBar label="First sync" progress={progress} />}
          </View>
          {action && <TextButton {...action} />}
        </View>
      </BarScope>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.cardBorder, backgroundColor: colors.card },
  row: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
}));
