import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { useAnnouncement } from '../../announcements';
import { Text } from '../Text';

/** The props that every form field takes besides `value` and `onChange`. */
export type FieldProps = {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

type FieldFrameProps = FieldProps & {
  /** The id of the error or hint, for `aria-describedby`. */
  messageId?: string;
  labelSuffix?: ReactNode;
  children: ReactNode;
};

export function FieldFrame({
  label,
  error,
  hint,
  style,
  messageId,
  labelSuffix,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View style={[styles.frame, style]}>
      <View style={styles.labelRow}>
        <Text variant="detail" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {labelSuffix}
      </View>
      {children}
      {error ? (
        <Text id={messageId} role="alert" aria-live="polite" variant="detail" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { gap: spacing.xs + spacing.xxs },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
}));
