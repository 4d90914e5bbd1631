import { listEntryRows } from '../../events/occurrences';
import { isBlankOverride } from '../../events/orphans';
import { isOverride } from '../../events/overrides';
import type { Id } from '../../records/ids';
import type { Row } from '../../records/types';
import type { AccountIndex } from '../AccountIndex';

/** An exception whose series has lost its rule shows as an event of its own. */
export function isPartOfSeries(row: Row, account: AccountIndex): boolean {
  if (!('series_id' in row) || row.series_id === null) return false;
  const series = account.findRow('events', row.series_id);
  return series !== undefined && (series.rrule !== null || row.cancelled || row.this_and_following);
}

/** Such a series shows nowhere, so the preview does not count it, although it is restored. */
export function hasNoDates({ id }: Row, backup: AccountIndex): boolean {
  const series = backup.findRow('events', id);
  if (series?.series_id !== null) return false;
  if (series.rrule === null) return series.cancelled;
  const overrides = backup
    .listChildren(id)
    .flatMap(({ row }) => backup.findRow('events', row.id) ?? []);
  return listEntryRows([series, ...overrides], 'event').length === 0;
}

/** The overrides that change `series` in `account`, and that `backup` lacks. */
export function listUnsavedOverrides(
  series: Row,
  account: AccountIndex,
  backup: AccountIndex,
): Id[] {
  return account
    .listChildren(series.id, 'events')
    .flatMap(({ row }) => account.findRow('events', row.id) ?? [])
    .filter(isOverride)
    .filter((override) => isPartOfSeries(override, account) || isPartOfSeries(override, backup))
    .filter((override) => !isBlankOverride(override) && !backup.findRow('events', override.id))
    .map(({ id }) => id);
}
