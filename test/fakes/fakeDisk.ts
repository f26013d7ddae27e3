import initSqlJs, { type Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/services/types';

const sqlJs = initSqlJs();

/** One SQLite file, on sql.js, with fault injection. It has at most one open connection. */
export class FakeDisk {
  /** Runs before each statement. It can throw to fail the statement, or wait to delay it. */
  beforeStatement: (source: string) => void | Promise<void> = () => undefined;
  /** Runs after each statement. It can throw to report a failure of a statement that succeeded. */
  afterStatement: (source: string) => void = () => undefined;
  private connection: Database | null = null;

  constructor(private bytes: Uint8Array = new Uint8Array()) {}

  readonly openDatabase = async (): Promise<SqlDatabase> => {
    const { Database } = await sqlJs;
    if (this.connection) throw new Error('openDatabase was called with a connection still open');
    const connection = new Database(this.bytes.slice());
    this.connection = connection;

    const runStatement = async (source: string, params?: SqlValue[]) => {
      await this.beforeStatement(source);
      if (this.connection !== connection) throw new Error('The connection is closed');
      const rows = selectRows(connection, source, params);
      this.afterStatement(source);
      return rows;
    };
    return {
      execAsync: async (source) => void (await runStatement(source)),
      runAsync: runStatement,
      getAllAsync: runStatement,
      getFirstAsync: async (source, params) => (await runStatement(source, params))[0] ?? null,
      // The same statements as expo-sqlite's implementation.
      async withTransactionAsync(task) {
        try {
          await runStatement('BEGIN');
          await task();
          await runStatement('COMMIT');
        } catch (error) {
          await runStatement('ROLLBACK');
          throw error;
        }
      },
      closeAsync: async () => {
        if (this.connection === connection) this.dropConnection();
      },
    };
  };

  /** Ends the connection as a killed process does: an open transaction is rolled back. */
  dropConnection() {
    if (!this.connection) return;
    // sql.js cannot export a file without the SQLite header, and no statement can change one.
    if (this.bytes.length === 0 || Buffer.from(this.bytes).toString('ascii', 0, 6) === 'SQLite') {
      // ROLLBACK needs a transaction; the savepoint starts one if none is open.
      this.connection.exec('SAVEPOINT before_export; ROLLBACK');
      this.bytes = this.connection.export();
    }
    this.connection.close();
    this.connection = null;
  }

  /** Drops the connection and returns the file's content. */
  readBytes() {
    this.dropConnection();
    return this.bytes;
  }

  /** Runs a query without fault injection. */
  async queryRows(source: string) {
    if (this.connection) return selectRows(this.connection, source);
    const database = new (await sqlJs).Database(this.bytes.slice());
    const rows = selectRows(database, source);
    database.close();
    return rows;
  }

  failNextCommit() {
    this.interceptNextCommit(() => Promise.reject(new Error('Injected COMMIT error')));
  }

  /** Holds the next COMMIT until `resolve` or `reject` is called. */
  delayNextCommit() {
    const controls = { resolve: () => {}, reject: () => {} };
    const released = new Promise<void>((resolve, reject) => {
      controls.resolve = resolve;
      controls.reject = () => reject(new Error('Injected COMMIT error'));
    });
    this.interceptNextCommit(() => released);
    return controls;
  }

  private interceptNextCommit(intercept: () => Promise<void>) {
    this.beforeStatement = async (source) => {
      if (source !== 'COMMIT') return;
      this.beforeStatement = () => undefined;
      await intercept();
    };
  }
}

function selectRows(database: Database, source: string, params?: SqlValue[]) {
  const [result] = database.exec(source, params);
  return (result?.values ?? []).map((row) =>
    Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
  );
}
