import Pencil from '@lucide/icons/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { darkColors } from '@/theme/colors';
import { useLineCount } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import type { Vision } from '@domain/records/types';

import { VisionCover } from '../visions/VisionCover';

type PlanCoverProps = { vision: Vision; onPress: () => void };

export function PlanCover({ vision, onPress }: PlanCoverProps) {
  const lineCount = useLineCount(2);
  return (
    <Touchable aria-label={`Edit vision: ${vision.title}`} onPress={onPress} style={styles.cover}>
      <VisionCover vision={vision} style={styles.art}>
        <Text variant="detail" tone="secondary" numberOfLines={lineCount}>
          {vision.description}
        </Text>
      </VisionCover>
      <View style={styles.editIcon}>
        <Icon icon={Pencil} color={darkColors.text} size={sizes.iconSmall} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The card clips its rows, so the focus ring is inset and the art is stacked beneath it.
  cover: { outlineOffset: -spacing.xs },
  art: { zIndex: -1 },
  editIcon: { position: 'absolute', top: spacing.md, right: spacing.md },
});
