import type { Queryable } from './pool';

export async function pingDatabase(db: Queryable): Promise<void> {
  await db.query('SELECT 1');
}
