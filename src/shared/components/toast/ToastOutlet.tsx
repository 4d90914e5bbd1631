import X from '@lucide/icons/icons/x';
import { useIsFocused } from 'expo-router';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useIsLargeText, useLineCount } from '@/theme/ThemeProvider';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useCurrentToast, useToast, type Toast } from './ToastProvider';
import { useUndoShortcut } from './useUndoShortcut';
import { useReportViewChange } from '../../doubleTap/DoubleTapGuard';

/** The live region of one screen. It stays mounted, because only its changes are announced. */
export function ToastOutlet() {
  const styles = useStyles();
  const toast = useCurrentToast(useIsFocused());
  return (
    <View aria-live="polite" style={styles.region}>
      {toast && <ToastBar toast={toast} />}
    </View>
  );
}

function ToastBar({ toast: { message, action } }: { toast: Toast }) {
  const styles = useStyles();
  const { hideToast } = useToast();
  const isLargeText = useIsLargeText();
  const lineCount = useLineCount(3);
  const reportViewChange = useReportViewChange();

  const isStacked = isLargeText && Boolean(action);

  function dismissToast() {
    reportViewChange();
    hideToast();
  }

  function handleAction() {
    dismissToast();
    action?.onPress();
  }

  useUndoShortcut(action?.label === 'Undo' ? handleAction : null);

  return (
    <View role="status" style={[styles.bar, isStacked && styles.stackedBar]}>
      <Text
        variant="subtitle"
        numberOfLines={lineCount}
        style={isStacked ? styles.stackedMessage : styles.message}
      >
        {message}
      </Text>
      {action && <TextButton label={action.label} onPress={handleAction} />}
      <IconButton icon={X} label="Dismiss" variant="plain" onPress={dismissToast} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  region: { width: '100%', maxWidth: sizes.sheetMaxWidth, alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xxs,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  stackedBar: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  stackedMessage: { width: '100%', paddingTop: spacing.sm, paddingRight: spacing.ms },
  message: { flex: 1, marginVertical: spacing.sm },
}));
