import type { Tone } from '@/theme/theme';
import type { Priority } from '@domain/records/constants';

export const PRIORITY_TONES: Record<Priority, Tone> = {
  none: 'muted',
  low: 'event',
  medium: 'accent',
  high: 'danger',
};
