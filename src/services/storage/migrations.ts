import type { SqlDatabase } from '../types';

// MIGRATIONS[n] upgrades schema version n to n + 1. A released entry is never edited.
const MIGRATIONS = [
  `CREATE TABLE race (
     id TEXT PRIMARY KEY,
     singleton INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (singleton = 1),
     team_id TEXT NOT NULL,
     team_name TEXT NOT NULL,
     state TEXT NOT NULL CHECK (state IN ('active', 'finished')),
     registered_at INTEGER NOT NULL,
     device_session TEXT NOT NULL,
     secret_key TEXT NOT NULL,
     baseline_uptime INTEGER,
     baseline_boot_count INTEGER,
     passage_count INTEGER NOT NULL DEFAULT 0,
     finished_at INTEGER,
     result_payload TEXT,
     checksum TEXT,
     signature_code TEXT
   );
   CREATE TABLE passage (
     seq INTEGER PRIMARY KEY,
     race_id TEXT NOT NULL REFERENCES race (id),
     pc_id TEXT NOT NULL,
     read_at INTEGER NOT NULL,
     uptime_at INTEGER NOT NULL,
     boot_count INTEGER
   );
   CREATE INDEX passage_by_pc_id ON passage (pc_id);
   CREATE INDEX passage_by_read_at ON passage (read_at);
   CREATE TABLE write_probe (read_at INTEGER NOT NULL);
   CREATE TABLE dismissed_notice (name TEXT PRIMARY KEY);`,
];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Expected user_version <= ${MIGRATIONS.length}, got ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Upgrades the schema. Throws `NewerSchemaError`, without writing, if it is newer than the app. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);
  if (schemaVersion === MIGRATIONS.length) return;
  await database.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
