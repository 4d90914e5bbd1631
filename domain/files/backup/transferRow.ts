import type { BackupRow } from './backupFile';
import { deriveId, type Id } from '../../records/ids';
import type { Row } from '../../records/types';

/**
 * Gives a row from another account the id and links that it has in the account `userId`. `mapId`
 * must be deterministic, so that links agree and a second restore finds the same rows.
 */
export function transferRow({ table, row }: BackupRow, userId: Id, mapId: (id: Id) => Id): Row {
  switch (table) {
    case 'users':
      return { ...row, id: userId };
    case 'visions':
      return { ...row, id: mapId(row.id) };
    case 'vision_reviews': {
      const vision_id = mapId(row.vision_id);
      return { ...row, vision_id, id: deriveId(vision_id, row.date) };
    }
    case 'goals':
      return { ...row, id: mapId(row.id), vision_id: mapId(row.vision_id) };
    case 'routines': {
      const predecessor_id = row.predecessor_id && mapId(row.predecessor_id);
      return { ...row, id: mapId(row.id), goal_id: mapId(row.goal_id), predecessor_id };
    }
    case 'routine_checks': {
      const routine_id = mapId(row.routine_id);
      return { ...row, routine_id, id: deriveId(routine_id, row.date) };
    }
    case 'events': {
      if (!row.series_id || !row.original_date) return { ...row, id: mapId(row.id) };
      const series_id = mapId(row.series_id);
      return { ...row, series_id, id: deriveId(series_id, row.original_date) };
    }
    case 'todos':
      return { ...row, id: mapId(row.id), goal_id: row.goal_id && mapId(row.goal_id) };
    case 'diary_entries':
      return { ...row, id: deriveId(userId, row.date) };
  }
}
