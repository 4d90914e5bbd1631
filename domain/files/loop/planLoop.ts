import {
  addDays,
  addMonths,
  getEarliestDate,
  getLatestDate,
  type LocalDate,
} from '../../dates/localDate';
import { MONTHS_PER_YEAR } from '../../dates/units';
import { deriveUnusedId, type Id } from '../../records/ids';
import { describeRecords } from '../../records/labels';
import { deleteRow } from '../../records/mutations';
import { buildRow } from '../../records/validation';
import { describeFrequency } from '../../routines/frequency';
import { createSortKeys } from '../../todos/manualOrder';
import { suggestVisionColor } from '../../visions/visionColor';
import type { UnpackedText } from '../archive/zip';
import type { Adaptations } from '../fitText';
import type { ImportSource } from '../importSources';
import { planAddition } from '../planAddition';
import { planItem, skipItem, type SourceItem } from '../planItem';
import { mapItems, mapTasks, runSubtask, type Task } from '../task';
import type { ImportOutcome, ImportPlan, PlanContext, PlanItem } from '../types';
import { adaptEntry, adaptHabit, prependNote, type HabitDay } from './adaptHabit';
import { hasSameFirstChecks, omitIncrements, planHistory } from './planHistory';
import { readLoop, type LoopHabit } from './readLoop';

export const NEW_GOAL_TITLE = 'Keep up my habits';

const NEW_VISION_TITLE = 'Live by good habits';

type LoopContext = PlanContext & {
  targetGoalId: Id;
  exportDate: LocalDate;
  /** The sources of imported habits whose names the file lacks, until a habit claims them. */
  unclaimedSources: Set<ImportSource>;
};

type SourceHabit = LoopHabit & { key: string; sortKey: string | undefined };

/** The export has no ids, and a habit's position changes when the user reorders the list. */
function identifyHabits(habits: readonly LoopHabit[], { now }: PlanContext): SourceHabit[] {
  const sortKeys = createSortKeys(now, habits.length);
  return habits.map((habit, index) => {
    const ordinal = habits.slice(0, index).filter(({ name }) => name === habit.name).length;
    return { ...habit, key: `loop:${ordinal}:${habit.name}`, sortKey: sortKeys[index] };
  });
}

function listUnclaimedSources(habits: readonly SourceHabit[], { account, rows }: PlanContext) {
  const claimedIds = habits.map(({ key }) => account.findSource(key)?.target_id);
  return rows.import_sources.filter(
    ({ kind, target_id, snapshots }) =>
      kind === 'item' &&
      target_id in snapshots &&
      account.findRow('routines', target_id) &&
      !claimedIds.includes(target_id),
  );
}

/** The source of a habit that was renamed in Loop, if exactly one has the start of its history. */
function claimFormerSource(days: readonly HabitDay[], { account, unclaimedSources }: LoopContext) {
  const [source, ...otherSources] = [...unclaimedSources].filter(
    ({ target_id, snapshots }) =>
      snapshots[target_id]?.start_date === days[0]?.date &&
      hasSameFirstChecks(target_id, days, account),
  );
  if (!source || otherSources.length > 0) return undefined;
  unclaimedSources.delete(source);
  return source;
}

/** Joins the items of a routine and of its history into one entry of the preview. */
function combineItems(routineItem: PlanItem, historyItems: readonly PlanItem[]): PlanItem {
  const items = [routineItem, ...historyItems];
  const mutations = items.flatMap((item) => item.mutations);
  if (routineItem.outcome === 'added') {
    const skippedItems = historyItems.filter(({ outcome }) => outcome === 'skipped');
    return skippedItems[0] ?? { ...routineItem, mutations };
  }

  const findOutcome = (outcome: ImportOutcome) =>
    items.find((item) => item.outcome === outcome)?.outcome;
  return {
    ...routineItem,
    outcome: findOutcome('changed') ?? findOutcome('skipped') ?? 'unchanged',
    reason: [...new Set(items.flatMap(({ reason }) => reason ?? []))].join(' ') || null,
    isConflict: items.some(({ isConflict }) => isConflict),
    adaptations: [...new Set(items.flatMap(({ adaptations }) => adaptations))],
    mutations,
  };
}

function* planHabit(habit: SourceHabit, context: LoopContext): Task<PlanItem> {
  const { account, exportDate, rows } = context;
  const { key, entries, isArchived } = habit;
  const adaptations: Adaptations = new Set();
  const { note, ...habitFields } = adaptHabit(habit, adaptations);
  const label = { table: 'routines' as const, title: habitFields.title, date: null };
  if (!entries) return skipItem(label, 'Its history isn’t in this file.');

  const adapting = mapItems(entries, (entry) => adaptEntry(entry, habit, adaptations));
  const days = (yield* runSubtask(0, 0.1, adapting)).filter((day) => day !== null);
  const storedId = account.findItemId('routines', key);
  const formerSource = storedId ? undefined : claimFormerSource(days, context);
  const id = storedId ?? formerSource?.target_id ?? account.claimItemId('routines', key, {});
  // The start never moves later, which would leave out the days that were checked here since.
  const formerStart = account.findSource(key)?.snapshots[id]?.start_date ?? null;
  const firstDate = days[0]?.date ?? (isArchived ? addDays(exportDate, -1) : exportDate);
  const start = getEarliestDate(firstDate, formerStart);
  const lastDate = days.at(-1)?.date ?? start;

  // A habit that was archived because it moved here must not end before its checks.
  const hasLaterCheck = account
    .listChildren(id, 'routines')
    .some(({ table, row }) => table === 'routine_checks' && 'date' in row && row.date > lastDate);
  const archivedEnd = hasLaterCheck ? undefined : lastDate;

  const fields = {
    ...habitFields,
    id,
    start_date: start,
    end_date: isArchived ? archivedEnd : null,
  };
  const initialFields = { goal_id: context.targetGoalId, sort_key: habit.sortKey };
  const source: SourceItem = {
    key,
    id,
    label,
    rows: [{ table: 'routines', fields, initialFields }],
    adaptations,
    modifiedAt: `${exportDate}T00:00:00.000Z`,
  };
  const routineItem = planItem(source, context);
  if (routineItem.outcome === 'skipped' && !account.findRow('routines', id)) return routineItem;
  if (formerSource && routineItem.mutations.length > 0) {
    routineItem.mutations = [
      ...routineItem.mutations,
      deleteRow('import_sources', formerSource.id),
    ];
  }

  const range = { start, end: getLatestDate(exportDate, lastDate) };
  const history = { days: prependNote(days, start, note), range };
  const historyItems = yield* runSubtask(0.1, 1, planHistory(source, history, context));
  const item = combineItems(routineItem, historyItems);
  const addedHistory = item.mutations.filter(
    ({ kind, table }) => kind === 'put' && table !== 'routines' && table !== 'import_sources',
  );
  const frequency = describeFrequency(habitFields, rows.users[0]?.week_start ?? 'mon');
  return { ...item, date: start, facts: [frequency, describeRecords(addedHistory)] };
}

/** The user's choice, or else the goal of the habits that are here. Null stands for a new goal. */
function chooseGoalId(habits: readonly SourceHabit[], { account, goalId }: PlanContext): Id | null {
  const findGoalId = ({ key }: SourceHabit) =>
    account.findRow('routines', account.findItemId('routines', key) ?? '')?.goal_id;
  const candidates = goalId === undefined ? habits.map(findGoalId) : [goalId];
  return candidates.find((id) => id && account.findRow('goals', id)?.status === 'active') ?? null;
}

/** A goal that starts with the earliest of `routineItems`, and its vision unless that exists. */
function planNewGoal(routineItems: readonly PlanItem[], context: LoopContext): PlanItem[] {
  const { account, rows, userId, today, now } = context;
  const archivedVisions = rows.visions.filter(({ archived }) => archived);
  const vision = {
    id: deriveUnusedId(userId, 'loop/vision', archivedVisions),
    title: NEW_VISION_TITLE,
    color: suggestVisionColor(rows.visions),
  };
  const goal = {
    id: context.targetGoalId,
    vision_id: vision.id,
    title: NEW_GOAL_TITLE,
    start_date: getEarliestDate(today, ...routineItems.map(({ date }) => date)),
    deadline: addMonths(today, MONTHS_PER_YEAR),
  };
  const goalItem = planAddition('goals', buildRow('goals', goal, now));
  if (account.findRow('visions', vision.id)) return [goalItem];
  return [planAddition('visions', buildRow('visions', vision, now)), goalItem];
}

/** Plans a routine for each habit in Loop Habit Tracker's CSV export. */
export function* planLoop(texts: readonly UnpackedText[], context: PlanContext): Task<ImportPlan> {
  const file = yield* runSubtask(0, 0.15, readLoop(texts));
  const habits = identifyHabits(file.habits, context);
  const goalId = chooseGoalId(habits, context);
  const loopContext = {
    ...(yield* runSubtask(0.15, 0.2, omitIncrements(context))),
    targetGoalId: goalId ?? deriveUnusedId(context.userId, 'loop/goal', context.rows.goals),
    exportDate: file.exportDate ?? context.today,
    unclaimedSources: new Set(listUnclaimedSources(habits, context)),
  };

  const planning = mapTasks(habits, (habit) => planHabit(habit, loopContext));
  const habitItems = yield* runSubtask(0.2, 1, planning);
  const addedItems = habitItems.filter(({ outcome }) => outcome === 'added');
  const needsGoal = addedItems.length > 0;
  const goalItems = needsGoal && goalId === null ? planNewGoal(addedItems, loopContext) : [];
  return {
    format: 'loop',
    items: [...goalItems, ...habitItems],
    notices: [],
    ambiguousDate: null,
    goalQuestion: needsGoal ? { goalId } : undefined,
  };
}
