import type { ImportOutcome, PlanItem } from './types';
import { describeRecords } from '../records/labels';

/** `adapted` takes the added items that were altered to fit, and `removed` some changed ones. */
export type PlanGroups = Record<ImportOutcome | 'adapted' | 'removed', PlanItem[]>;

function getGroupName({ outcome, adaptations, isRemoval }: PlanItem): keyof PlanGroups {
  if (isRemoval) return 'removed';
  return outcome === 'added' && adaptations.length > 0 ? 'adapted' : outcome;
}

export function groupPlanItems(items: readonly PlanItem[]): PlanGroups {
  const groups: PlanGroups = {
    added: [],
    adapted: [],
    changed: [],
    removed: [],
    unchanged: [],
    skipped: [],
  };
  for (const item of items) groups[getGroupName(item)].push(item);
  return groups;
}

export function listAcceptedItems(items: readonly PlanItem[], appliesChanges: boolean): PlanItem[] {
  return items.filter(
    ({ outcome, isOnlyForChanges }) =>
      appliesChanges || (outcome !== 'changed' && !isOnlyForChanges),
  );
}

export function listItemsToWrite(items: readonly PlanItem[], appliesChanges: boolean): PlanItem[] {
  return listAcceptedItems(items, appliesChanges).filter(
    ({ outcome }) => outcome === 'added' || outcome === 'changed',
  );
}

/** "Added 12 events. Changed 1 to-do." */
export function describeWrittenItems(items: readonly PlanItem[]): string {
  const { added, adapted, changed, removed } = groupPlanItems(items);
  return Object.entries({ Added: [...added, ...adapted], Changed: changed, Removed: removed })
    .filter(([, group]) => group.length > 0)
    .map(([verb, group]) => `${verb} ${describeRecords(group)}.`)
    .join(' ');
}
