import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import type { Theme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { Divider } from './Divider';

type CardProps = ViewProps & {
  /** `list` draws a divider between its children. `list` and `flush` have no padding. */
  variant?: 'padded' | 'list' | 'flush';
  isHighlighted?: boolean;
};

export function Card({
  variant = 'padded',
  isHighlighted = false,
  style,
  children,
  ...props
}: CardProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        variant === 'padded' && styles.padded,
        isHighlighted && styles.highlighted,
        style,
      ]}
      {...props}
    >
      {variant === 'list' ? insertDividers(children) : children}
    </View>
  );
}

/** One element, so that React skips it when a card renders again. */
const DIVIDER = <Divider isInset />;

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && DIVIDER}
        {child}
      </Fragment>
    ));
}

/** The border and corners of a card, also for a pressable one that a picture fills. */
export function getCardFrame(colors: Theme['colors']) {
  return {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  } as const;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    ...getCardFrame(colors),
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.md },
  highlighted: { borderColor: applyOpacity(colors.accent, 0.6) },
}));
