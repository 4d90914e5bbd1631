import { View } from 'react-native';

import { useDayCompletion } from '@/hooks/routines/useDayCompletion';
import { useChangeAnnouncement } from '@/shared/announcements';
import { useToday } from '@/shared/clock';
import { SpringView } from '@/shared/components/SpringView';
import { StarDivider } from '@/shared/components/StarDivider';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { isDayComplete } from '@domain/routines/dueRule';

const HEADING = 'Routines done for today';

/** Place it after the routines, so that its appearance moves none of their rows. */
export function DayCelebration() {
  const styles = useStyles();
  const today = useToday();
  const isComplete = isDayComplete(useDayCompletion(today));
  useChangeAnnouncement(isComplete ? HEADING : null);

  return (
    <View aria-live="polite">
      {isComplete && (
        <SpringView style={styles.celebration}>
          <StarDivider />
          <Text variant="heading" align="center">
            {HEADING}
          </Text>
          <Text variant="detail" tone="secondary" align="center">
            Another stretch of the path is lit.
          </Text>
        </SpringView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  celebration: { gap: spacing.xxs, paddingTop: spacing.ms, paddingBottom: spacing.xs },
}));
