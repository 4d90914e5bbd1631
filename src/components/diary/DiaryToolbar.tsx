import Check from 'lucide-react-native/icons/check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { View } from 'react-native';

import { selectDiaryEntry } from '@/db/selectors/diary';
import { useAppSelector } from '@/hooks/store';
import { Chip } from '@/shared/components/Chip';
import { MetaItem } from '@/shared/components/MetaItem';
import { Notice } from '@/shared/components/Notice';
import { formatNumber } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import type { LocalDate } from '@domain/dates/localDate';
import { MAX_TEXT_LENGTH } from '@domain/text/text';

const COUNTER_THRESHOLD = 0.9 * MAX_TEXT_LENGTH;

type DiaryToolbarProps = { date: LocalDate; textLength: number; onAddMoment: () => void };

export function DiaryToolbar({ date, textLength, onAddMoment }: DiaryToolbarProps) {
  const styles = useStyles();
  const isSaved = useAppSelector(
    (state) => selectDiaryEntry(state, date) !== undefined && !state.status.hasSaveFailed,
  );
  const isTooLong = textLength > MAX_TEXT_LENGTH;
  return (
    <>
      {isTooLong && (
        <Notice
          variant="error"
          message={`An entry holds ${formatNumber(MAX_TEXT_LENGTH)} characters. Nothing is lost: what doesn’t fit is set aside under the entry, unless you shorten it.`}
        />
      )}
      <View style={styles.bar}>
        <Chip label="Add a moment" icon={ClockPlus} onPress={onAddMoment} />
        <View style={styles.status}>
          {textLength >= COUNTER_THRESHOLD && (
            <MetaItem
              label={`${formatNumber(textLength)} / ${formatNumber(MAX_TEXT_LENGTH)}`}
              tone={isTooLong ? 'danger' : 'secondary'}
            />
          )}
          {isSaved && !isTooLong && <MetaItem label="Saved" icon={Check} tone="muted" />}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.ms,
  },
}));
