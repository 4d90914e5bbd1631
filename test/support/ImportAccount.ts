import { randomUUID } from 'node:crypto';

import { commitMutations } from '@/db/commitMutations';
import { collectRows, selectRowStamps } from '@/db/selectors/account';
import { selectTodoIndex } from '@/db/selectors/todos';
import { createAppStore } from '@/db/store';
import { listBatches } from '@domain/files/batches';
import { buildExportFiles } from '@domain/files/exportFiles';
import { planImport } from '@domain/files/planImport';
import { planUndo } from '@domain/files/planUndo';
import { putRow } from '@domain/records/mutations';

const NOW = '2027-01-08T12:00:00.000Z';

export function finishTask(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** An account in a real store, with the import and export steps that the screens run. */
export class ImportAccount {
  constructor({ timeZone = 'Europe/Berlin', userId = randomUUID() } = {}) {
    this.timeZone = timeZone;
    this.userId = userId;
    this.now = NOW;
    this.store = createAppStore({ clock: { getEpochMs: () => Date.parse(this.now) } });
  }

  get rows() {
    return finishTask(collectRows(this.store.getState()));
  }

  get todoIndex() {
    return selectTodoIndex(this.store.getState());
  }

  commit(mutations, options) {
    return this.store.dispatch(commitMutations(mutations, options));
  }

  addRows(rowsByTable) {
    this.commit(
      Object.entries(rowsByTable).flatMap(([table, rows]) => rows.map((row) => putRow(table, row))),
    );
    return this;
  }

  getContext() {
    const { userId, rows, timeZone, now } = this;
    return { userId, rows, timeZone, now, today: now.slice(0, 10) };
  }

  planFile(content, { name = 'file', dateOrder = null, prefersFile = false, ...answers } = {}) {
    const file = { name, bytes: Buffer.from(content) };
    return finishTask(
      planImport(file, { ...this.getContext(), dateOrder, prefersFile, ...answers }),
    );
  }

  importFile(content, { appliesChanges = true, ...options } = {}) {
    const plan = this.planFile(content, options);
    const request = { importId: randomUUID(), fileName: options.name ?? 'file', appliesChanges };
    this.commitBatches(finishTask(listBatches(plan, request, this.getContext())));
    return { ...plan, ...this.rows, importId: request.importId };
  }

  undoImport(importId) {
    const findStamps = (key) => selectRowStamps(this.store.getState(), key);
    const { batches, keepsEdits } = finishTask(
      planUndo(importId, { ...this.getContext(), findStamps }),
    );
    this.commitBatches(batches);
    return { ...this.rows, keepsEdits };
  }

  commitBatches(batches) {
    for (const { mutations, options } of batches) this.commit(mutations, options);
  }

  exportFile(kind) {
    return finishTask(buildExportFiles(kind, this.getContext()))[0].text;
  }
}
