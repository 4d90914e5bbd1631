import Trophy from '@lucide/icons/icons/trophy';
import { router } from 'expo-router';
import { useId } from 'react';

import { selectCompletedGoals } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/format';
import { darkColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { MAX_ICON_LABEL_FONT_SCALE } from '@/theme/typography';

export function CompletedGoalsButton() {
  const styles = useStyles();
  const countId = useId();
  const count = useAppSelector((state) => selectCompletedGoals(state).length);
  return (
    <Button
      label="Completed"
      aria-label="Completed goals"
      accessibilityHint={`${count} so far`}
      aria-describedby={countId}
      icon={Trophy}
      trailing={
        <Text
          id={countId}
          variant="label"
          color={darkColors.text}
          align="center"
          maxFontSizeMultiplier={MAX_ICON_LABEL_FONT_SCALE}
          style={styles.count}
        >
          {formatNumber(count)}
        </Text>
      }
      onPress={() => router.push('/completed-goals')}
      style={styles.button}
    />
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  button: { minHeight: sizes.field, paddingLeft: spacing.md, paddingRight: spacing.ms },
  count: {
    minWidth: 27,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.onGold,
  },
}));
