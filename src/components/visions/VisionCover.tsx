import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { selectVisionTrailShare } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { Scene } from '@/shared/art/Scene';
import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import type { Vision } from '@domain/records/types';
import { countCodePoints } from '@domain/text/text';
import { getVisionColor } from '@domain/visions/visionColor';

/** A longer title is set smaller, so that all of it can be read. */
const LONG_TITLE_LENGTH = 36;
const MAX_TITLE_LINES = 5;

type VisionCoverProps = {
  vision: Pick<Vision, 'id' | 'title' | 'color'>;
  /** The cover has square corners and a minimum height; both can be overridden. */
  style?: StyleProp<ViewStyle>;
  /** Drawn at the bottom left, in the dark palette. */
  children?: ReactNode;
};

/** A vision's title over its scene. The trail is lit as far as its goals have advanced. */
export function VisionCover({ vision, style, children }: VisionCoverProps) {
  const styles = useStyles();
  const today = useToday();
  const progress = useAppSelector((state) => selectVisionTrailShare(state, vision.id, today));
  const isLongTitle = countCodePoints(vision.title) > LONG_TITLE_LENGTH;

  return (
    <Scene
      seed={vision.id}
      color={getVisionColor(vision)}
      progress={progress}
      style={[styles.cover, style]}
    >
      <DarkThemeScope>
        <Text variant={isLongTitle ? 'numeral' : 'heading'} numberOfLines={MAX_TITLE_LINES}>
          {vision.title}
        </Text>
        <View>{children}</View>
      </DarkThemeScope>
    </Scene>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cover: { minHeight: 128, justifyContent: 'space-between', gap: spacing.xs, padding: spacing.md },
}));
