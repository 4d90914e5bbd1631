import ChevronDown from '@lucide/icons/icons/chevron-down';
import Sparkle from '@lucide/icons/icons/sparkle';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CompletedGoalsFilter } from '@/hooks/goals/useCompletedGoalsFilter';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { FilterChips } from '@/shared/components/FilterChips';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { useTheme } from '@/theme/ThemeProvider';
import { countOutcomes } from '@domain/goals/completedGoals';
import { getVisionColor } from '@domain/visions/visionColor';

type CompletedFiltersProps = { filter: CompletedGoalsFilter };

export function CompletedFilters({ filter }: CompletedFiltersProps) {
  const { visionColors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { matchingGoals, visions, visionId, setVisionId } = filter;
  const counts = countOutcomes(matchingGoals);
  const visionTitle = visions.find((vision) => vision.id === visionId)?.title;

  return (
    <>
      <ChipRow>
        <FilterChips
          label="Outcome"
          layout="wrap"
          options={[
            { value: null, label: 'All', count: matchingGoals.length },
            { value: 'achieved', label: 'Achieved', count: counts.achieved },
            { value: 'abandoned', label: 'Abandoned', count: counts.abandoned },
          ]}
          value={filter.outcome}
          onChange={filter.setOutcome}
        />
        <Chip
          label={visionTitle ?? 'Vision'}
          aria-label={`Vision: ${visionTitle ?? 'all'}`}
          trailingIcon={ChevronDown}
          isSelected={visionId !== null}
          style={styles.visionChip}
          onPress={() => setIsMenuOpen(true)}
        />
      </ChipRow>
      {isMenuOpen && (
        <MenuSheet
          title="Filter by vision"
          items={[
            {
              label: 'All visions',
              icon: Sparkles,
              isSelected: visionId === null,
              onPress: () => setVisionId(null),
            },
            ...visions.map((vision) => ({
              label: vision.title,
              icon: Sparkle,
              iconColor: visionColors[getVisionColor(vision)],
              isSelected: vision.id === visionId,
              onPress: () => setVisionId(vision.id),
            })),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ visionChip: { maxWidth: 200 } });
