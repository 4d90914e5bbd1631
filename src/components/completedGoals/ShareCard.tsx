import type { ComponentProps, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { StarDivider } from '@/shared/components/StarDivider';
import { Text } from '@/shared/components/Text';
import { darkColors, darkVisionColors } from '@/theme/colors';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import type { VisionColor } from '@domain/records/constants';

import type { Figure } from '../goals/GoalFigures';

export const SHARE_ART_HEIGHT = 232;

const MAX_FIGURE_COUNT = 3;

/** It leaves the app, so it must never contain a note or diary text. */
export type ShareContent = {
  /** `SHARE_ART_HEIGHT` high. */
  art: ReactNode;
  color: VisionColor;
  overline: string;
  title: string;
  detail: string;
  figures: readonly Figure[];
};

type ShareCardProps = ShareContent & { ref: Ref<View> };

export function ShareCard({ art, color, overline, title, detail, figures, ref }: ShareCardProps) {
  return (
    // Android can capture only a view that is not flattened into its parent.
    <View ref={ref} collapsable={false} style={styles.card}>
      <DarkThemeScope>
        {art}
        <View style={styles.body}>
          <CardText variant="capitals" color={darkVisionColors[color]}>
            {overline}
          </CardText>
          <CardText variant="title">{title}</CardText>
          <CardText variant="detail" tone="secondary">
            {detail}
          </CardText>
          <View style={styles.figures}>
            {figures.slice(0, MAX_FIGURE_COUNT).map(({ value, label }, index) => (
              <View key={index} accessible style={styles.figure}>
                <CardText variant="heading">{value}</CardText>
                <CardText variant="caption" tone="secondary">
                  {label}
                </CardText>
              </View>
            ))}
          </View>
          <StarDivider />
          <CardText variant="numeral" tone="accent">
            Waylight
          </CardText>
        </View>
      </DarkThemeScope>
    </View>
  );
}

/** Ignores the system's text size, so that the picture is the same on every device. */
function CardText(props: ComponentProps<typeof Text>) {
  return <Text align="center" allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: darkColors.page },
  // The overlap hides the seam that subpixel positions leave in a capture.
  body: {
    gap: spacing.xs,
    marginTop: -1,
    padding: spacing.md,
    paddingTop: spacing.xs,
    backgroundColor: darkColors.page,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
  figure: { flexGrow: 1, minWidth: '30%' },
});
