import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { commitMutations } from '@/db/commitMutations';
import { selectRows } from '@/db/selectors/rows';
import type { Star } from '@/shared/art/sky/Constellations';
import { placeStars, storeMissingPositions } from '@domain/goals/starPositions';
import { createRandom } from '@domain/random';
import type { Goal } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

import { useAppSelector, useAppStore } from '../store';

/** The area that holds the centers of the stars, in points. */
type StarBounds = { left: number; top: number; right: number; bottom: number };

const MIN_RADIUS = 2;
const MAX_RADIUS = 9;
const MAX_RADIUS_INCREASE = 4.5;
const NEWEST_RADIUS_INCREASE = 11;

const getPositions = weakMapMemoize(
  (goals: readonly Goal[]) =>
    new Map(placeStars(goals).map(({ goal, position }) => [goal.id, position])),
);

/** Stores a derived position when it is first shown, so that no later change moves its star. */
function useStarPositions() {
  const store = useAppStore();
  // The effect does not depend on the goals, so that a rejected write is not repeated in a loop.
  useEffect(() => {
    const mutations = storeMissingPositions(selectRows(store.getState(), 'goals'));
    store.dispatch(commitMutations(mutations, { keepStamps: true }));
  }, [store]);
  return getPositions(useAppSelector((state) => selectRows(state, 'goals')));
}

/** `goals` are newest first. The first gets the largest star, and more stars are smaller ones. */
export function useStars(goals: readonly Goal[], { left, top, right, bottom }: StarBounds): Star[] {
  const positions = useStarPositions();
  const visions = useAppSelector((state) => selectRows(state, 'visions'));
  const meanSpacing = Math.sqrt(((right - left) * (bottom - top)) / goals.length);
  const radius = Math.min(Math.max(meanSpacing / 8.5, MIN_RADIUS), MAX_RADIUS);

  return goals.flatMap((goal, index): Star[] => {
    const position = positions.get(goal.id);
    if (!position) return [];
    // Cubed, so that most stars are small and a few stand out.
    const brightness = createRandom(`radius:${goal.id}`)() ** 3;
    return [
      {
        goal,
        color: getVisionColor(visions.find(({ id }) => id === goal.vision_id)),
        center: [left + position[0] * (right - left), top + position[1] * (bottom - top)],
        radius: radius + (index === 0 ? NEWEST_RADIUS_INCREASE : brightness * MAX_RADIUS_INCREASE),
      },
    ];
  });
}
