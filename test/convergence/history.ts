import fc from 'fast-check';
import { NIL } from 'uuid';

import { MS_PER_DAY, MS_PER_HOUR } from '@domain/dates/units';
import { deriveId } from '@domain/records/ids';
import { putRow } from '@domain/records/mutations';

import { DIARY_ACTIONS } from './actions/diaryActions';
import { changeRepeat, EVENT_ACTIONS } from './actions/eventActions';
import { GOAL_ACTIONS } from './actions/goalActions';
import { ROUTINE_ACTIONS } from './actions/routineActions';
import { TODO_ACTIONS } from './actions/todoActions';
import {
  buildCheck,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../support/rows';

export const DEVICE_COUNT = 3;
const MAX_STEP_COUNT = 50;

/** Each takes the result of `createActionContext`, and returns the mutations that a screen commits. */
export const ACTIONS = {
  ...GOAL_ACTIONS,
  ...ROUTINE_ACTIONS,
  ...TODO_ACTIONS,
  ...EVENT_ACTIONS,
  ...DIARY_ACTIONS,
  changeRepeat,
  undo: ({ undoMutations }) => undoMutations ?? [],
};

/** A history draws from one of these lists, so that its devices often change the same rows. */
const ACTION_NAME_LISTS = [
  Object.keys(ACTIONS),
  [...Object.keys(GOAL_ACTIONS), 'addRoutine', 'moveRoutine', 'toggleCheck', 'linkTodo'],
  [
    ...Object.keys(ROUTINE_ACTIONS),
    'toggleCheck',
    'addAmountStep',
    'deleteGoal',
    'continueRoutine',
    'resumeAfterAbsence',
  ],
  [...Object.keys(TODO_ACTIONS), 'completeTodo', 'noteTodo', 'deleteGoal', 'renameGoal'],
  [...Object.keys(EVENT_ACTIONS), 'moveEvent', 'noteEvent', 'deleteGoal'],
  [...Object.keys(EVENT_ACTIONS), 'moveEvent', 'noteEvent', 'changeRepeat'],
  [...Object.keys(DIARY_ACTIONS), 'writeDiary'],
];

const CLOCK_ERRORS_MS = [0, MS_PER_HOUR, -MS_PER_HOUR, 365 * MS_PER_DAY, -365 * MS_PER_DAY];

/** `kind` names a method of `Simulation`. */
function createStepArbitrary(weight, kind, fields = {}) {
  const deviceIndex = fc.nat(DEVICE_COUNT - 1);
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), deviceIndex, ...fields }) };
}

function createHistoryArbitrary(actionNames) {
  const actionFields = { action: fc.constantFrom(...actionNames, 'undo'), choice: fc.nat(5039) };
  const killFields = { changeCount: fc.nat(4) };
  const stepArbitrary = fc.oneof(
    createStepArbitrary(60, 'runAction', actionFields),
    createStepArbitrary(14, 'sync'),
    createStepArbitrary(4, 'loseResponse'),
    createStepArbitrary(4, 'replayPush'),
    createStepArbitrary(3, 'runActionDuringSync', actionFields),
    createStepArbitrary(3, 'killDuringAction', { ...actionFields, ...killFields }),
    createStepArbitrary(3, 'killDuringSync', killFields),
    createStepArbitrary(2, 'toggleNetwork'),
    createStepArbitrary(2, 'setClock', { errorMs: fc.constantFrom(...CLOCK_ERRORS_MS) }),
    createStepArbitrary(1, 'skipMonth'),
    createStepArbitrary(1, 'revokeToken'),
    createStepArbitrary(1, 'restoreServer', { stepCount: fc.integer({ min: 1, max: 20 }) }),
  );
  return fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
}

export const historyArbitrary = fc.noBias(
  fc.oneof(...ACTION_NAME_LISTS.map(createHistoryArbitrary)),
);

function buildIdentity(title) {
  return { id: deriveId(NIL, title), title };
}

/** The rows with which every history starts. */
export function buildInitialMutations() {
  const vision = buildVision(buildIdentity('Health'));
  const goalFields = { vision_id: vision.id, deadline: '2027-01-31' };
  const goal = buildGoal({ ...buildIdentity('Race'), ...goalFields, target_amount: 24 });
  const quotaFields = { freq_type: 'weekly_n', freq_count: 3, daily_amount: 3 };
  const routine = buildRoutine({ ...buildIdentity('Run'), goal_id: goal.id, ...quotaFields });
  const endingFields = { goal_id: goal.id, end_date: goal.deadline };
  const note = 'First line\nSecond line';
  const checklist = ['Milk', 'Bread'].map(buildIdentity);
  const todoFields = { goal_id: goal.id, due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' };
  const eventFields = { date: '2027-02-01', rrule: 'FREQ=WEEKLY;COUNT=4' };
  return [
    putRow('visions', vision),
    putRow('visions', buildVision(buildIdentity('Learning'))),
    putRow('goals', goal),
    putRow('goals', buildGoal({ ...buildIdentity('Sleep'), ...goalFields })),
    putRow('routines', routine),
    putRow('routines', buildRoutine({ ...buildIdentity('Stretch'), ...endingFields })),
    putRow('routine_checks', buildCheck(routine, '2027-01-07')),
    putRow('todos', buildTodo({ ...buildIdentity('Shop'), ...todoFields, note, checklist })),
    putRow('events', buildEvent({ ...buildIdentity('Choir'), ...eventFields, note })),
  ];
}
