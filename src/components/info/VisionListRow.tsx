import { selectVisionGoals } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { Scene } from '@/shared/art/Scene';
import { Chip } from '@/shared/components/Chip';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import type { Vision } from '@domain/records/types';
import { getMatchExcerpt } from '@domain/search/excerpt';
import { formatCount } from '@domain/text/text';
import { restoreVision } from '@domain/visions/archive';
import { getVisionColor } from '@domain/visions/visionColor';

type VisionListRowProps = { vision: Vision; terms: readonly string[]; onPress: () => void };

export function VisionListRow({ vision, terms, onPress }: VisionListRowProps) {
  const styles = useStyles();
  const commit = useCommit();
  const goalCount = useAppSelector((state) => selectVisionGoals(state, vision.id).length);
  const excerpt = getMatchExcerpt(vision.description ?? '', terms) ?? vision.description;
  const goalsText = goalCount > 0 ? formatCount(goalCount, 'goal') : 'No goals';

  return (
    <ListRow
      title={<HighlightedText text={vision.title} terms={terms} />}
      meta={
        <Text variant="detail" tone="secondary" numberOfLines={2}>
          {goalsText}
          {excerpt ? <HighlightedText text={` · ${excerpt}`} terms={terms} /> : null}
        </Text>
      }
      picture={
        <Scene
          seed={vision.id}
          color={getVisionColor(vision)}
          variant="hero"
          style={styles.thumbnail}
        />
      }
      action={
        vision.archived && (
          <Chip
            label="Restore"
            aria-label={`Restore ${vision.title}`}
            onPress={() => commit(restoreVision(vision.id), { undoMessage: 'Vision restored' })}
          />
        )
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ radius, sizes }) => ({
  thumbnail: { width: sizes.row, height: sizes.row, borderRadius: radius.field },
}));
