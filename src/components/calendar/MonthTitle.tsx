import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { MonthPicker } from '@/shared/components/pickers/MonthPicker';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatMonthName, formatMonthYear } from '@/shared/format';
import { radius, sizes, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import { getYear, type Month } from '@domain/dates/localDate';

const MAX_FONT_SCALE = 1.1;

/** The window width that the side padding, the arrows and the year take. */
const RESERVED_WIDTH = 216;
const LETTER_WIDTH = typography.display.fontSize * 0.58;

function getFittingName(month: Month, windowWidth: number): string {
  const longName = formatMonthName(month);
  const isTooLong = RESERVED_WIDTH + longName.length * LETTER_WIDTH > windowWidth;
  return isTooLong ? formatMonthName(month, 'short') : longName;
}

type MonthTitleProps = { month: Month; onChange: (month: Month) => void };

/** The screen's heading, which opens the month-and-year picker. */
export function MonthTitle({ month, onChange }: MonthTitleProps) {
  const { width, fontScale } = useWindowDimensions();
  const sheetRef = useRef<SheetHandle>(null);
  const [isPicking, setIsPicking] = useState(false);

  function selectMonth(nextMonth: Month) {
    onChange(nextMonth);
    sheetRef.current?.close();
  }

  return (
    <>
      <View role="heading" aria-level={1} style={styles.heading}>
        <Touchable
          aria-label={formatMonthYear(month)}
          aria-haspopup="dialog"
          onPress={() => setIsPicking(true)}
          style={styles.button}
        >
          <Text
            variant="display"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {getFittingName(month, width / Math.min(fontScale, MAX_FONT_SCALE))}{' '}
            <Text variant="title" tone="muted">
              {getYear(month)}
            </Text>
          </Text>
          <Icon icon={ChevronDown} tone="muted" size={sizes.iconSmall} />
        </Touchable>
      </View>
      {isPicking && (
        <Sheet ref={sheetRef} title="Go to a month" onClose={() => setIsPicking(false)}>
          <MonthPicker value={month} onChange={selectMonth} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'flex-start' },
  button: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.small,
  },
  text: { flexShrink: 1 },
});
