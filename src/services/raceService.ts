import {
  evaluateClock,
  getRegistrationBaseline,
  type ClockSample,
  type ClockState,
} from '../domain/clock';
import { buildClockFlags } from '../domain/clockFlags';
import {
  canBeDuplicate,
  getClockBaseline,
  isDuplicateRead,
  type ActiveRace,
  type FinishedRace,
  type Passage,
  type Team,
} from '../domain/race';
import { buildResultPayload } from '../domain/resultPayload';
import type { ControlPointScan } from '../domain/scanCode';
import type { ScanOutcome } from '../domain/scanOutcome';
import { buildSignatureCode } from '../domain/verificationCodes';

import { RaceStore } from './raceStore';
import type { RaceStorage } from './storage/raceStorage';
import type { AppServices } from './types';

type RaceDependencies = Pick<AppServices, 'openDatabase' | 'clock' | 'crypto' | 'logError'>;

/**
 * The race operations. Each one checks and writes in one turn of the serial queue, and resolves
 * only after its commit. A storage error rejects, except in `recordScan`.
 */
export class RaceService {
  readonly store: RaceStore;

  constructor(private readonly services: RaceDependencies) {
    this.store = new RaceStore(services);
  }

  loadRace(): Promise<void> {
    return this.store.runExclusive(() => Promise.resolve());
  }

  checkClock(): ClockState {
    const { race, lastPassage } = this.store.getSnapshot();
    const baseline = race && getClockBaseline(race, lastPassage);
    return evaluateClock(this.services.clock.readSample(), baseline);
  }

  /** `sample` is the clock sample taken at decode. Does nothing if a race exists. */
  registerTeam({ teamId, teamName }: Team, sample: ClockSample): Promise<void> {
    const { createUuid, createSecretKey } = this.services.crypto;
    return this.store.runExclusive(async (storage, snapshot) => {
      if (snapshot.race) return;
      const race: ActiveRace = {
        id: createUuid(),
        teamId,
        teamName,
        state: 'active',
        registeredAt: sample.wallTimeMs,
        deviceSession: createUuid(),
        secretKey: createSecretKey(),
        registrationBaseline: getRegistrationBaseline(sample),
        passageCount: 0,
      };
      await storage.insertRace(race);
      this.store.updateSnapshot({ race });
    });
  }

  /** `sample` is the clock sample taken at decode. Never rejects. */
  async recordScan(scan: ControlPointScan, sample: ClockSample): Promise<ScanOutcome> {
    const pcId = scan.kind === 'pc' ? scan.pcId : null;
    try {
      return await this.store.runExclusive<ScanOutcome>(async (storage, { race, lastPassage }) => {
        if (race?.state !== 'active') return { kind: 'raceInactive' };
        if (!evaluateClock(sample, getClockBaseline(race, lastPassage)).ok) {
          return { kind: 'clockBlocked', pcId };
        }
        if (scan.kind === 'test') {
          await storage.insertWriteProbe(sample.wallTimeMs);
          return { kind: 'testPassed', readAt: sample.wallTimeMs };
        }
        return this.recordPassage(storage, race, scan.pcId, sample);
      });
    } catch (error) {
      this.services.logError(error);
      return { kind: 'saveFailed', pcId };
    }
  }

  /** Returns the first `limit` passages by read time. */
  listPassages(limit: number): Promise<Passage[]> {
    return this.store.runExclusive((storage) => storage.listPassagesByReadTime(limit));
  }

  /** `sample` is the clock sample taken at confirmation. Does nothing unless the race is active. */
  finishRace(sample: ClockSample): Promise<void> {
    return this.store.runExclusive(async (storage, { race }) => {
      if (race?.state !== 'active') return;
      const finishedRace = await this.buildResult(race, await storage.listPassagesBySeq(), sample);
      await storage.saveResult(finishedRace);
      this.store.updateSnapshot({ race: finishedRace });
    });
  }

  /** Does nothing unless the race is finished. */
  deleteRace(): Promise<void> {
    return this.store.runExclusive(async (storage, { race }) => {
      if (race?.state !== 'finished') return;
      await storage.deleteRace();
      this.store.updateSnapshot({ race: null, lastPassage: null, maxReadAt: 0 });
    });
  }

  dismissClockNotice(): Promise<void> {
    return this.store.runExclusive(async (storage) => {
      await storage.dismissClockNotice();
      this.store.updateSnapshot({ isClockNoticeDismissed: true });
    });
  }

  private async recordPassage(
    storage: RaceStorage,
    race: ActiveRace,
    pcId: string,
    sample: ClockSample,
  ): Promise<ScanOutcome> {
    const { maxReadAt } = this.store.getSnapshot();
    // Most scans come long after the previous one, and need no query.
    const latestPassage =
      canBeDuplicate(sample.wallTimeMs, maxReadAt) && (await storage.findLatestPassage(pcId));
    if (latestPassage && isDuplicateRead(sample.wallTimeMs, latestPassage)) {
      return { kind: 'duplicate', passage: latestPassage };
    }
    const passage: Passage = {
      raceId: race.id,
      seq: race.passageCount + 1,
      pcId,
      readAt: sample.wallTimeMs,
      uptimeAt: sample.uptimeMs,
      bootCount: sample.bootCount,
    };
    await storage.insertPassage(passage);
    this.store.updateSnapshot({
      race: { ...race, passageCount: passage.seq },
      lastPassage: passage,
      maxReadAt: Math.max(maxReadAt, passage.readAt),
    });
    return { kind: 'recorded', passage };
  }

  private async buildResult(
    race: ActiveRace,
    passages: Passage[],
    sample: ClockSample,
  ): Promise<FinishedRace> {
    const { teamId, teamName, deviceSession, secretKey } = race;
    const finishedAt = sample.wallTimeMs;
    const { payload, checksum } = await buildResultPayload(
      { teamId, teamName, finishedAt, passages },
      deviceSession,
      this.services.crypto.computeSha256,
    );
    const clockFlags = buildClockFlags(race.registrationBaseline, passages, sample);
    return {
      ...race,
      state: 'finished',
      finishedAt,
      resultPayload: payload,
      checksum,
      signatureCode: buildSignatureCode({ checksum, deviceSession, secretKey, clockFlags }),
    };
  }
}
