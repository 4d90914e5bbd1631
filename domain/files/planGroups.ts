import type { ImportOutcome, PlanItem } from './types';
import { describeRecords } from '../records/labels';

/** `adapted` holds the added items that were altered to fit, and `added` holds the rest. */
export type PlanGroups = Record<ImportOutcome | 'adapted', PlanItem[]>;

export function groupPlanItems(items: readonly PlanItem[]): PlanGroups {
  const groups: PlanGroups = { added: [], adapted: [], changed: [], unchanged: [], skipped: [] };
  for (const item of items) {
    const isAdapted = item.outcome === 'added' && item.adaptations.length > 0;
    groups[isAdapted ? 'adapted' : item.outcome].push(item);
  }
  return groups;
}

export function listItemsToWrite(items: readonly PlanItem[], appliesChanges: boolean): PlanItem[] {
  return items.filter(
    ({ outcome }) => outcome === 'added' || (appliesChanges && outcome === 'changed'),
  );
}

/** "Added 12 events. Changed 1 to-do." */
export function describeWrittenItems(items: readonly PlanItem[]): string {
  const added = describeRecords(items.filter(({ outcome }) => outcome === 'added'));
  const changed = describeRecords(items.filter(({ outcome }) => outcome === 'changed'));
  return [added && `Added ${added}.`, changed && `Changed ${changed}.`].filter(Boolean).join(' ');
}
