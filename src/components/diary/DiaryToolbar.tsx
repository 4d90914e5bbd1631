import Check from '@lucide/icons/icons/check';
import ClockPlus from '@lucide/icons/icons/clock-plus';
import { View } from 'react-native';

import { useSaveStatus } from '@/hooks/diary/useSaveStatus';
import { Chip } from '@/shared/components/Chip';
import { MetaItem } from '@/shared/components/MetaItem';
import { Notice } from '@/shared/components/Notice';
import { formatNumber } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import type { LocalDate } from '@domain/dates/localDate';
import { MAX_TEXT_LENGTH } from '@domain/text/text';

const COUNTER_THRESHOLD = 0.9 * MAX_TEXT_LENGTH;

const SAVE_STATUSES = {
  saving: { label: 'Saving…', tone: 'muted' },
  saved: { label: 'Saved', tone: 'muted', icon: Check },
  failed: { label: 'Not saved', tone: 'danger' },
} as const;

type DiaryToolbarProps = { date: LocalDate; textLength: number; onAddMoment: () => void };

export function DiaryToolbar({ date, textLength, onAddMoment }: DiaryToolbarProps) {
  const styles = useStyles();
  const saveStatus = useSaveStatus(date);
  const isTooLong = textLength > MAX_TEXT_LENGTH;
  return (
    <>
      {isTooLong && (
        <Notice
          variant="error"
          message="This is too long for one entry. Nothing is lost: the end is set aside until it fits."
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
          {saveStatus && !isTooLong && <MetaItem {...SAVE_STATUSES[saveStatus]} />}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  status: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.ms,
  },
}));
