import type { AccountIndex } from './AccountIndex';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import type { Id } from '../records/ids';
import type { Mutation } from '../records/mutations';
import type { RowsByTable, TableName } from '../records/types';

export type ImportFile = { name: string; bytes: Uint8Array };

export type ImportFormat =
  | 'icalendar'
  | 'todoist'
  | 'ticktick'
  | 'spreadsheet'
  | 'eventTable'
  | 'loop'
  | 'daylio'
  | 'backup';

export type ExportKind =
  | 'backup'
  | 'events'
  | 'to-dos'
  | 'check-offs'
  | 'amounts-and-notes'
  | 'goal-entries'
  | 'breaks'
  | 'diary';

export type DateOrder = 'dayFirst' | 'monthFirst';

export type AccountContext = {
  userId: Id;
  /** What the account holds now. */
  rows: RowsByTable;
  now: Instant;
};

/** What the user has chosen in the preview. A new answer plans the file again. */
export type ImportAnswers = {
  /** The answer to `ImportPlan.ambiguousDate`. */
  dateOrder: DateOrder | null;
  /** Whether the file's version wins in the items that have `isConflict`. */
  prefersFile: boolean;
  /** The answer to `ImportPlan.goalQuestion`. Null asks for a new goal. */
  goalId?: Id | null;
  /** The answers to `ImportPlan.moodQuestions`, by `MoodQuestion.key`. */
  moods?: ReadonlyMap<string, number>;
};

export type ImportContext = AccountContext &
  ImportAnswers & {
    today: LocalDate;
    /** The device's IANA time zone. */
    timeZone: string;
  };

export type PlanContext = ImportContext & { account: AccountIndex };

export type ImportOutcome = 'added' | 'changed' | 'unchanged' | 'skipped';

/** One entry of the preview. A series with its exceptions is one item. */
export type PlanItem = {
  table: TableName;
  title: string;
  date: LocalDate | null;
  schedule?: { startTime: LocalTime | null; endTime: LocalTime | null; rrule: string | null };
  /** Whether the file says that the to-do is done. */
  isDone?: boolean;
  /** What the preview shows in place of `date` and `schedule`, in the user's words. */
  facts?: readonly string[];
  outcome: ImportOutcome;
  /** Why the item is changed or skipped, in the user's words. */
  reason: string | null;
  /** Whether the file contradicts what the user changed or deleted. */
  isConflict?: boolean;
  /** Whether the change is the removal of the whole item. */
  isRemoval?: boolean;
  /** Whether only changed items need this added one, so that it is declined with them. */
  isOnlyForChanges?: boolean;
  /** How the item was altered to satisfy its schema, in the user's words. */
  adaptations: readonly string[];
  /** Those of an unchanged or skipped item only record what was read. */
  mutations: readonly Mutation[];
};

/** A date from the file, and what it means in each order. */
export type AmbiguousDate = { text: string } & Record<DateOrder, LocalDate>;

/** A mood name that the file uses `count` times, and the mood that it stands for, if known. */
export type MoodQuestion = { key: string; name: string; count: number; mood: number | null };

export type ImportPlan = {
  format: ImportFormat;
  items: PlanItem[];
  /** Written after the items, whichever of them the user accepts. */
  mutations?: readonly Mutation[];
  /** Remarks on the file as a whole, in the user's words. */
  notices: string[];
  /** Set when the file does not show whether the day or the month comes first. */
  ambiguousDate: AmbiguousDate | null;
  /** Set when the plan adds routines. `goalId` is their goal, or null for a new one. */
  goalQuestion?: { goalId: Id | null };
  moodQuestions?: readonly MoodQuestion[];
};
