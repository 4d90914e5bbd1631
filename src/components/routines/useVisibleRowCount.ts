import { useWindowDimensions } from 'react-native';

export const MIN_ROW_HEIGHT = 61;

/** The least height of what shares Today with the routines: header, week, visions and tab bar. */
const SURROUNDING_HEIGHT = 440;

/** An upper bound for the routine rows that are in view before the user scrolls. */
export function useVisibleRowCount(): number {
  const { height } = useWindowDimensions();
  return Math.max(Math.ceil((height - SURROUNDING_HEIGHT) / MIN_ROW_HEIGHT), 1);
}
