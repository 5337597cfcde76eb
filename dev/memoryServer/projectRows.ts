import type { ProjectRow, SyncedProject } from '@core/sync';

import { RequestRefusal, type Account } from './state';

export function storeRow<Row extends ProjectRow>(account: Account, row: Row): Row {
  account.changeSeq += 1;
  account.projects.set(row.id, { row, changeSeq: account.changeSeq });
  return row;
}

export function findRow(account: Account, projectId: string): ProjectRow | undefined {
  return account.projects.get(projectId)?.row;
}

export function getLiveProject(account: Account, projectId: string): SyncedProject {
  const row = findRow(account, projectId);
  if (!row || row.deleted) throw new RequestRefusal('project_not_found');
  return row;
}
