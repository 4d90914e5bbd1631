import { StyleSheet } from 'react-native';

import { DAYS_PER_WEEK } from '@domain/dates/localDate';

import { sizes, spacing } from './tokens';

const MIN_ROW_WIDTH = DAYS_PER_WEEK * sizes.touchTarget;

/** Extend over the side padding of a small phone, so that each of seven days is a full target. */
export const weekColumnStyles = StyleSheet.create({
  row: { width: '100%', minWidth: MIN_ROW_WIDTH, alignSelf: 'center' },
  card: { width: '100%', minWidth: MIN_ROW_WIDTH + spacing.xs, alignSelf: 'center' },
});
