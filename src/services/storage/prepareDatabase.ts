import type { SqlDatabase } from '../types';

import { migrateDatabase } from './migrations';

// With these settings a commit is on disk before it resolves; `fullfsync` makes that true on iOS.
// A rollback journal, unlike WAL, needs no free disk space to read a stored race.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;`;

/** Configures a new connection. Throws, without writing, if the database is damaged or too new. */
export async function prepareDatabase(database: SqlDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ integrity_check: string }>(
    'PRAGMA integrity_check(1)',
    [],
  );
  if (row?.integrity_check !== 'ok') {
    throw new Error(`Expected integrity_check to be "ok", got "${row?.integrity_check}"`);
  }
  await migrateDatabase(database);
  // Last, because setting `journal_mode` would rewrite the header of a newer database in WAL mode.
  await database.execAsync(CONNECTION_PRAGMAS);
}
