import { createSerialQueue } from './serialQueue';
import { prepareDatabase } from './storage/prepareDatabase';
import { RaceStorage, type RaceSnapshot } from './storage/raceStorage';
import type { AppServices, SqlDatabase } from './types';

/** Owns the database connection, its serial queue, and the snapshot of the committed state. */
export class RaceStore {
  private readonly enqueueTask = createSerialQueue();
  private readonly listeners = new Set<() => void>();
  private database: SqlDatabase | null = null;
  private snapshot: RaceSnapshot = {
    race: null,
    lastPassage: null,
    maxReadAt: 0,
    isClockNoticeDismissed: false,
  };

  constructor(private readonly services: Pick<AppServices, 'openDatabase' | 'logError'>) {}

  readonly getSnapshot = (): RaceSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Call only inside `runExclusive`, after the commit that `changes` describes. */
  updateSnapshot(changes: Partial<RaceSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  /**
   * Runs `operation` after all earlier ones have settled.
   *
   * After an exception, the connection may hold an open transaction and the snapshot may miss a
   * commit. So the connection is closed, and the next operation starts from what is on disk.
   */
  runExclusive<Result>(
    operation: (storage: RaceStorage, snapshot: RaceSnapshot) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      try {
        const storage = await this.openStorage();
        return await operation(storage, this.snapshot);
      } catch (error) {
        await this.closeDatabase();
        throw error;
      }
    });
  }

  /** Closes the connection after pending operations. A later operation reopens it. */
  close(): Promise<void> {
    return this.enqueueTask(() => this.closeDatabase());
  }

  private async openStorage(): Promise<RaceStorage> {
    if (this.database) return new RaceStorage(this.database);
    this.database = await this.services.openDatabase();
    await prepareDatabase(this.database);
    const storage = new RaceStorage(this.database);
    this.updateSnapshot(await storage.readSnapshot());
    return storage;
  }

  private async closeDatabase(): Promise<void> {
    await this.database?.closeAsync().catch(this.services.logError);
    this.database = null;
  }
}
