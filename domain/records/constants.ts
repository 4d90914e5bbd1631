export const VISION_COLORS = ['gold', 'violet', 'rose', 'teal', 'sky', 'ember'] as const;
export const GOAL_STATUSES = ['active', 'achieved', 'abandoned'] as const;
export const GOAL_MEASURES = ['total', 'latest'] as const;
export const FREQUENCY_TYPES = ['daily', 'weekly_n', 'weekdays', 'monthly_n'] as const;

/** In ascending order. */
export const PRIORITIES = ['none', 'low', 'medium', 'high'] as const;

export type VisionColor = (typeof VISION_COLORS)[number];
export type GoalStatus = (typeof GOAL_STATUSES)[number];
export type FrequencyType = (typeof FREQUENCY_TYPES)[number];
export type Priority = (typeof PRIORITIES)[number];

export const MAX_WEEKLY_COUNT = 7;
export const MAX_MONTHLY_COUNT = 31;
export const MAX_CHECKLIST_LENGTH = 100;
export const MAX_LOCATION_LENGTH = 300;
export const MAX_UNIT_LENGTH = 20;
export const MAX_AMOUNT = 100_000_000_000;
export const MAX_DURATION_MINUTES = 1440;
export const MAX_LEAD_DAYS = 365;

/** Four weeks. */
export const MAX_REMINDER_MINUTES = 40_320;
