import { StyleSheet, View } from 'react-native';

import type { QuickAddState } from '@/hooks/todos/useQuickAdd';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { formatNumber } from '@/shared/format';
import { spacing } from '@/theme/tokens';
import { MAX_TITLE_LENGTH } from '@domain/text/text';

const LONG_TITLE_MESSAGE = `A title holds up to ${MAX_TITLE_LENGTH} characters. Shorten it, or keep the whole text in a note.`;

type QuickAddNoticeProps = { quickAdd: QuickAddState };

/** The choices for text that does not fit one title. */
export function QuickAddNotice({ quickAdd }: QuickAddNoticeProps) {
  const { error, hasLongTitle, lineCount, submitLines, submitShortened, submitAsOne } = quickAdd;
  return (
    <>
      {error !== null && <Notice variant="error" message={error} />}
      {error === null && hasLongTitle && (
        <Notice
          variant="error"
          message={LONG_TITLE_MESSAGE}
          action={{ label: 'Add with a note', onPress: submitShortened }}
        />
      )}
      {lineCount > 1 && (
        <View style={styles.offer}>
          <Button
            label="Keep as one"
            variant="secondary"
            size="small"
            onPress={submitAsOne}
            style={styles.button}
          />
          <Button
            label={`Add ${formatNumber(lineCount)} to-dos`}
            size="small"
            disabled={hasLongTitle}
            onPress={submitLines}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flex: 1 },
});
