import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { MonthPicker } from '@/shared/components/pickers/MonthPicker';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatMonthName, formatMonthYear } from '@/shared/format';
import { radius, sizes, spacing } from '@/theme/tokens';
import { getYear, type Month } from '@domain/dates/localDate';

/** The window width at which "September 2027" fits beside the arrows. */
const LONG_NAME_MIN_WIDTH = 390;
const MAX_FONT_SCALE = 1.1;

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
            {formatMonthName(month, width / fontScale < LONG_NAME_MIN_WIDTH ? 'short' : 'long')}{' '}
            <Text variant="display" tone="muted">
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
    gap: spacing.xxs,
    borderRadius: radius.small,
  },
  text: { flexShrink: 1 },
});
