import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { useIsLargeText } from '@/theme/ThemeProvider';

import { FadingRule } from './FadingRule';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { Touchable } from './Touchable';

export type SectionProps = {
  title: string;
  tone?: Tone;
  /** Overrides `tone`, for vision colors. */
  color?: string;
  /** Static text at the end of the heading. */
  detail?: string;
  detailTone?: Tone;
  /** Makes the heading a button that expands and collapses the section. */
  disclosure?: { isExpanded: boolean; onToggle: () => void };
  action?: TextButtonProps;
  /** Further controls, placed before `action`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Section({
  title,
  tone = 'accent',
  color,
  detail,
  detailTone = 'secondary',
  disclosure,
  action,
  trailing,
  style,
  children,
}: SectionProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasControls = Boolean(action || trailing || (detail && !disclosure));
  const label = (
    <>
      <Text
        variant="capitals"
        tone={tone}
        color={color}
        headingLevel={2}
        numberOfLines={disclosure && 2}
        style={styles.text}
      >
        {title}
      </Text>
      {(disclosure || !isLargeText) && <FadingRule />}
    </>
  );
  const detailText = detail !== undefined && (
    <Text variant="detail" tone={detailTone} style={styles.text}>
      {detail}
    </Text>
  );
  return (
    <View style={style}>
      <View style={[styles.heading, isLargeText && [styles.wrapping, styles.spaced]]}>
        {disclosure ? (
          <Touchable
            aria-expanded={disclosure.isExpanded}
            haptic="selection"
            onPress={disclosure.onToggle}
            style={styles.disclosure}
          >
            {label}
            {detailText}
            <Icon icon={disclosure.isExpanded ? ChevronDown : ChevronRight} tone="secondary" />
          </Touchable>
        ) : (
          label
        )}
        {hasControls && (
          <View style={[styles.controls, isLargeText && [styles.wrapping, styles.wideGap]]}>
            {!disclosure && detailText}
            {trailing}
            {action && <TextButton size="small" tone="secondary" {...action} />}
          </View>
        )}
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
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  spaced: { justifyContent: 'space-between', marginTop: spacing.ms, paddingVertical: spacing.xs },
  disclosure: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: spacing.sm,
  },
  controls: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  wideGap: { columnGap: spacing.lg },
  text: { flexShrink: 1 },
}));
