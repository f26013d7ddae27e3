import { openDeviceDatabase } from '../../src/services/device/database';
import type { SqlDatabase } from '../../src/services/types';
import { getPreviewState, updatePreviewState } from '../previewState';

const POLL_INTERVAL_MS = 100;

/** Read by the benchmark. */
export const databaseProbe = {
  connection: null as SqlDatabase | null,
  lastCommitAt: 0,
};

/** Opens the real expo-sqlite database, with the faults that the control panel selects. */
export async function openPreviewDatabase(): Promise<SqlDatabase> {
  const database = await openDeviceDatabase();
  databaseProbe.connection = database;
  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: (source, params) => database.runAsync(source, params),
    closeAsync: () => database.closeAsync(),
    getFirstAsync: (source, params) =>
      injectReadFault(() => database.getFirstAsync(source, params)),
    getAllAsync: (source, params) => injectReadFault(() => database.getAllAsync(source, params)),
    async withTransactionAsync(task) {
      await database.withTransactionAsync(() => task().then(injectWriteFault));
      databaseProbe.lastCommitAt = performance.now();
    },
  };
}

function injectReadFault<Result>(read: () => Promise<Result>): Promise<Result> {
  return getPreviewState().shouldFailReads
    ? Promise.reject(new Error('Injected read error'))
    : read();
}

/** Runs between a transaction's statements and its COMMIT, so a failure causes a real rollback. */
async function injectWriteFault(): Promise<void> {
  while (getPreviewState().shouldHoldWrites) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  if (getPreviewState().shouldFailNextWrite) {
    updatePreviewState({ shouldFailNextWrite: false });
    throw new Error('Injected write error');
  }
}
