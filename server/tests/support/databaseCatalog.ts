import pg from 'pg';

export async function listTables(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  return rows.map(({ tablename }) => tablename).sort();
}

/** Searches every column of every table, so a table added later is covered too. */
export async function findTablesContaining(pool: pg.Pool, text: string): Promise<string[]> {
  const matchingTables = [];
  for (const table of await listTables(pool)) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${pg.escapeIdentifier(table)} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) matchingTables.push(table);
  }
  return matchingTables;
}
