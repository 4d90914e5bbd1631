import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { Text } from '@/shared/components/Text';
import { useReportViewChange } from '@/shared/doubleTap/DoubleTapGuard';
import { applyOpacity } from '@/theme/colors';
import { useLineCount, useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import type { Quote } from '@domain/followThrough/quotes';
import type { VisionColor } from '@domain/records/constants';

type PromptFrameProps = ComponentProps<typeof Card> & { color: VisionColor };

export function PromptFrame({ color, style, children, ...cardProps }: PromptFrameProps) {
  const tint = useTheme().visionColors[color];
  return (
    <Card {...cardProps} style={[styles.frame, { borderColor: applyOpacity(tint, 0.45) }, style]}>
      <LinearGradient
        colors={[applyOpacity(tint, 0.12), applyOpacity(tint, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

type PromptCardProps = {
  title: string;
  color: VisionColor;
  /** The first is highlighted. "Not now" follows the last. */
  actions: readonly { label: string; onPress: () => void }[];
  onDismiss: () => void;
  children: ReactNode;
};

export function PromptCard({ title, color, actions, onDismiss, children }: PromptCardProps) {
  const reportViewChange = useReportViewChange();

  function handleDismiss() {
    reportViewChange();
    onDismiss();
  }

  return (
    <PromptFrame color={color} style={styles.card}>
      <Text variant="rowTitle" headingLevel={2}>
        {title}
      </Text>
      {children}
      <ChipRow layout="wrap">
        {actions.map((action, index) => (
          <Chip key={action.label} isSelected={index === 0} {...action} />
        ))}
        <Chip label="Not now" onPress={handleDismiss} />
      </ChipRow>
    </PromptFrame>
  );
}

export function PromptDetail({ children }: { children: string }) {
  return (
    <Text variant="detail" tone="secondary">
      {children}
    </Text>
  );
}

export function QuoteBlock({ quote }: { quote: Quote }) {
  const lineCount = useLineCount(4);
  return (
    <View style={styles.quote}>
      <Text variant="quote" numberOfLines={lineCount}>{`“${quote.text}”`}</Text>
      <PromptDetail>{quote.caption}</PromptDetail>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', marginTop: spacing.md },
  card: { gap: spacing.xs, paddingBottom: spacing.ms },
  quote: { gap: spacing.xxs },
});
