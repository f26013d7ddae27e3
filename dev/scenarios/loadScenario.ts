import { deleteDatabaseAsync } from 'expo-sqlite';

import type { ClockSample } from '../../src/domain/clock';
import { DATABASE_NAME, openDeviceDatabase } from '../../src/services/device/database';
import { RaceService } from '../../src/services/raceService';
import { FakeClock } from '../../test/fakes/fakeClock';
import { previewClock, updateClock } from '../previewState';
import { createPreviewServices } from '../standIns/services';

import { SCENARIOS, type Scenario } from './scenarios';

const MINUTE_MS = 60_000;

/** Replaces the stored race with the one that `?scenario=` names, then removes the parameter. */
export async function loadScenarioFromUrl(): Promise<void> {
  const name = new URLSearchParams(location.search).get('scenario');
  if (name !== null) {
    const scenario = SCENARIOS[name];
    if (!scenario) {
      throw new Error(`Unknown scenario "${name}". Expected: ${Object.keys(SCENARIOS).join(', ')}`);
    }
    await loadScenario(scenario);
    history.replaceState(null, '', location.pathname);
  }
  updateClock(() => undefined);
}

async function loadScenario({ team, pcIds, isFinished }: Scenario): Promise<void> {
  await deleteDatabaseAsync(DATABASE_NAME);
  previewClock.state = new FakeClock(previewClock.state.platform).state;
  if (!team) return;

  // The race ends shortly before the present time.
  const legDurations = pcIds.map((_, index) => getLegDuration(index, pcIds.length));
  const raceDuration = legDurations.reduce((sum, duration) => sum + duration, 5 * MINUTE_MS);
  previewClock.state.bootedAt -= raceDuration;
  previewClock.skipTime(-raceDuration);

  const raceService = new RaceService(createPreviewServices());
  await raceService.registerTeam(team, previewClock.readSample());
  await raceService.store.close();
  const samples = legDurations.map((duration) => {
    previewClock.skipTime(duration);
    return previewClock.readSample();
  });
  await insertPassages(pcIds, samples);
  previewClock.state.skippedMs = 0;
  if (isFinished) await raceService.finishRace(previewClock.readSample());
  await raceService.store.close();
}

/** Uneven but repeatable. Legs are shorter in a race with many control points. */
function getLegDuration(index: number, legCount: number): number {
  const spreadMs = (legCount <= 20 ? 80 : 8) * MINUTE_MS;
  return spreadMs / 4 + ((index * 7_654_321 + 1_234_567) % spreadMs);
}

/** One statement, because 1,500 separate commits take several seconds. */
async function insertPassages(pcIds: string[], samples: ClockSample[]): Promise<void> {
  const rows = samples.map((sample, index) => ({ ...sample, pcId: pcIds[index] }));
  const database = await openDeviceDatabase();
  await database.runAsync(
    `INSERT INTO passage (seq, race_id, pc_id, read_at, uptime_at, boot_count)
     SELECT key + 1, race.id, value ->> 'pcId', value ->> 'wallTimeMs', value ->> 'uptimeMs',
            value ->> 'bootCount'
     FROM race, json_each(?)`,
    [JSON.stringify(rows)],
  );
  await database.runAsync('UPDATE race SET passage_count = ?', [rows.length]);
  await database.closeAsync();
}
