import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';

import { useChangeAnnouncement } from '../../announcements';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Fits six weeks, so that the sheet keeps one height for days, months and years. */
const PAGE_HEIGHT = 344;

type PickerPagerProps = {
  title: string;
  /** Completes the arrows' names: "Previous month". */
  unit: string;
  onStep: (step: -1 | 1) => void;
  onTitlePress: () => void;
  children: ReactNode;
};

export function PickerPager({ title, unit, onStep, onTitlePress, children }: PickerPagerProps) {
  const styles = useStyles();
  useChangeAnnouncement(title);

  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <Touchable onPress={onTitlePress} style={styles.titleButton}>
          <Text
            variant="button"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon icon={ChevronDown} />
        </Touchable>
        <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onStep(-1)} />
        <IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => onStep(1)} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  page: { minHeight: PAGE_HEIGHT, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleButton: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: 'auto',
    borderRadius: radius.small,
  },
  title: { flexShrink: 1 },
}));
