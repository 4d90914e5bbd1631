import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { useIsLargeText } from '@/theme/ThemeProvider';

import { FadingRule } from './FadingRule';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export type SectionProps = {
  title: string;
  tone?: Tone;
  /** Static text at the end of the heading. */
  detail?: string;
  detailTone?: Tone;
  action?: TextButtonProps;
  /** Further controls, placed before `action`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Section({
  title,
  tone = 'accent',
  detail,
  detailTone = 'secondary',
  action,
  trailing,
  style,
  children,
}: SectionProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={style}>
      <View style={[styles.heading, isLargeText && styles.wrapping]}>
        <Text variant="capitals" tone={tone} headingLevel={2} style={styles.text}>
          {title}
        </Text>
        <FadingRule />
        {detail !== undefined && (
          <Text variant="detail" tone={detailTone} style={styles.text}>
            {detail}
          </Text>
        )}
        {trailing}
        {action && <TextButton size="small" tone="secondary" {...action} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    marginTop: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, marginTop: spacing.ms },
  text: { flexShrink: 1 },
}));
