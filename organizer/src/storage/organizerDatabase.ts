import { openDB, type IDBPDatabase } from 'idb';

import { createPrintSetup, type PrintSetup } from '../print/printSetup';
import { EMPTY_EVENT, type RaceEvent } from '../results/raceEvent';

const DATABASE_NAME = 'trailstamp-organizer';
const SCHEMA_VERSION = 1;
const STORE_NAME = 'records';

const changeChannel = new BroadcastChannel(DATABASE_NAME);

export interface Records {
  event: RaceEvent;
  printSetup: PrintSetup;
}

/**
 * Reads, changes and writes one record in one transaction, so that two tabs cannot overwrite
 * each other's reads. Resolves once the record is on disk. `update` may await only microtasks.
 */
export async function updateRecord<Name extends keyof Records>(
  name: Name,
  update: (record: Records[Name]) => Records[Name] | Promise<Records[Name]>,
): Promise<Records[Name]> {
  const database = await openDatabase();
  try {
    const transaction = database.transaction(STORE_NAME, 'readwrite', { durability: 'strict' });
    const writeRecord = async (): Promise<Records[Name]> => {
      const storedRecord = (await transaction.store.get(name)) as Records[Name];
      const record = await update(storedRecord);
      if (record !== storedRecord) await transaction.store.put(record, name);
      return record;
    };
    const [record] = await Promise.all([writeRecord(), transaction.done]);
    changeChannel.postMessage(name);
    return record;
  } finally {
    database.close();
  }
}

export async function readRecord<Name extends keyof Records>(name: Name): Promise<Records[Name]> {
  const database = await openDatabase();
  return database.get(STORE_NAME, name).finally(() => database.close()) as Promise<Records[Name]>;
}

/** Calls `onChange` whenever another tab has written the record. Returns a function that stops. */
export function watchRecord<Name extends keyof Records>(
  name: Name,
  onChange: (record: Records[Name]) => void,
): () => void {
  const handleMessage = ({ data }: MessageEvent): void => {
    if (data === name) readRecord(name).then(onChange, console.error);
  };
  changeChannel.addEventListener('message', handleMessage);
  return () => changeChannel.removeEventListener('message', handleMessage);
}

function openDatabase(): Promise<IDBPDatabase> {
  return openDB(DATABASE_NAME, SCHEMA_VERSION, {
    upgrade(database) {
      const store = database.createObjectStore(STORE_NAME);
      void store.put(EMPTY_EVENT, 'event');
      void store.put(createPrintSetup(), 'printSetup');
    },
  });
}
