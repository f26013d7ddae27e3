import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../types';

export const DATABASE_NAME = 'trailstamp.db';

export function openDeviceDatabase(): Promise<SqlDatabase> {
  // On Android, a shared handle can be closed while it is in use (expo/expo#48999).
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
