import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens the released file name on its own connection', async () => {
  await openDeviceDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('trailstamp.db', { useNewConnection: true });
});
