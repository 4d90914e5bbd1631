import { View } from 'react-native';

import { selectDiaryEntry } from '@/db/selectors/diary';
import { useDiaryActions } from '@/hooks/diary/useDiaryActions';
import { useAppSelector } from '@/hooks/store';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText, useTheme } from '@/theme/ThemeProvider';
import { MAX_ICON_LABEL_FONT_SCALE } from '@/theme/typography';
import type { LocalDate } from '@domain/dates/localDate';
import { getMoodLabel, MOODS } from '@domain/diary/moods';

import { MoodIcon } from './MoodIcon';

type MoodOptionsProps = {
  label: string;
  selectedMood: number | null | undefined;
  iconSize?: number;
  onSelect: (mood: number) => void;
};

type MoodPickerProps = { date: LocalDate };

/** Pressing the chosen mood again clears it. */
export function MoodPicker({ date }: MoodPickerProps) {
  const selectedMood = useAppSelector((state) => selectDiaryEntry(state, date)?.mood);
  const { changeMood } = useDiaryActions(date);
  return (
    <MoodOptions
      label="Mood"
      selectedMood={selectedMood}
      onSelect={(mood) => changeMood(mood === selectedMood ? null : mood)}
    />
  );
}

export function MoodOptions({ label, selectedMood, iconSize = 44, onSelect }: MoodOptionsProps) {
  const styles = useStyles();
  const { getMoodColor } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === selectedMood;
        const color = getMoodColor(mood);
        const boxShadow = `0 0 12px ${applyOpacity(color, 0.4)}`;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            style={[styles.option, !isLargeText && styles.equalWidth]}
            onPress={() => onSelect(mood)}
          >
            <View style={isSelected && [styles.selectedIcon, { boxShadow }]}>
              <MoodIcon mood={mood} size={iconSize} isFilled={isSelected} />
            </View>
            <Text
              variant="caption"
              tone="muted"
              color={isSelected ? color : undefined}
              style={!isLargeText && styles.label}
              maxFontSizeMultiplier={MAX_ICON_LABEL_FONT_SCALE}
            >
              {getMoodLabel(mood)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  row: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
  },
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.ms,
    borderRadius: radius.field,
  },
  equalWidth: { flexBasis: 0 },
  // The longest label may be wider than its column.
  label: { marginHorizontal: -spacing.sm },
  selectedIcon: { borderRadius: radius.pill, transform: [{ scale: 1.12 }] },
}));
