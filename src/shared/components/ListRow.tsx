import ChevronRight from '@lucide/icons/icons/chevron-right';
import { isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { useIsLargeText } from '@/theme/ThemeProvider';
import type { TextVariant } from '@/theme/typography';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const META_LINE_COUNT = 2;

type ListRowProps = Omit<TouchableProps, 'children'> & {
  title: ReactNode;
  titleVariant?: TextVariant;
  titleTone?: Tone;
  titleLineCount?: number;
  /** Strikes the title through. */
  isDone?: boolean;
  /** The line under the title: a string, or `MetaItem` elements. */
  meta?: ReactNode;
  /** Controls with their own press handlers. They are siblings of the pressable body. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A wide control at the end of the row. It takes a line of its own when the text is large. */
  action?: ReactNode;
  /** Decoration before the text. It gives its width to large text. */
  picture?: ReactNode;
  /** Static content inside the pressable body, before and after the text. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** A short text at the end of the row. It moves under the title when the text is large. */
  status?: ReactNode;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  titleVariant = 'rowTitle',
  titleTone = 'text',
  titleLineCount = 2,
  isDone = false,
  meta,
  leading,
  trailing,
  action,
  picture,
  prefix,
  suffix,
  status,
  hasChevron = false,
  style,
  ...bodyProps
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const lineFactor = isLargeText ? 3 : 1;
  const hasActionLine = isLargeText && Boolean(action);
  const content = (
    <>
      {!isLargeText && picture}
      {prefix}
      <View style={styles.text}>
        <Text
          variant={titleVariant}
          tone={isDone ? 'muted' : titleTone}
          numberOfLines={titleLineCount * lineFactor}
          style={isDone && styles.done}
        >
          {title}
        </Text>
        {meta ? <MetaLine lineCount={META_LINE_COUNT * lineFactor}>{meta}</MetaLine> : null}
        {isLargeText && status ? <View style={styles.meta}>{status}</View> : null}
      </View>
      {!isLargeText && status}
      {suffix}
      {hasChevron && !(isLargeText && trailing) && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );

  const isBodyOnly = [leading, trailing, action, style].every((part) => part === undefined);
  const bodyStyle = [
    styles.body,
    isBodyOnly ? styles.onlyBody : [styles.innerBody, isLargeText && styles.largeTextBody],
  ];
  const body = bodyProps.onPress ? (
    <Touchable style={bodyStyle} {...bodyProps}>
      {content}
    </Touchable>
  ) : (
    <View style={bodyStyle}>{content}</View>
  );
  if (isBodyOnly) return body;

  return (
    <View
      style={[
        styles.row,
        isLargeText && styles.largeTextRow,
        hasActionLine && styles.wrapping,
        style,
      ]}
    >
      {leading}
      {body}
      {trailing}
      {hasActionLine ? <View style={styles.actionLine}>{action}</View> : action}
    </View>
  );
}

function MetaLine({ lineCount, children }: { lineCount: number; children: ReactNode }) {
  const styles = useStyles();
  if (isValidElement(children) && children.type === Text) return children;
  if (typeof children !== 'string') return <View style={styles.meta}>{children}</View>;
  return (
    <Text variant="detail" tone="secondary" numberOfLines={lineCount}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  body: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.small,
    outlineOffset: -2,
  },
  innerBody: { flex: 1, marginHorizontal: -spacing.xs },
  onlyBody: { marginHorizontal: spacing.md - spacing.xs },
  // A row can be taller than the list, so its controls stay beside the first line.
  largeTextRow: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  largeTextBody: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  actionLine: { width: '100%', alignItems: 'flex-end', paddingBottom: spacing.sm },
  text: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
  meta: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
