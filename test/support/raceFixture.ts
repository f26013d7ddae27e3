import { RaceService } from '../../src/services/raceService';
import { FakeClock } from '../fakes/fakeClock';
import { FakeDisk } from '../fakes/fakeDisk';
import { nodeCrypto } from '../fakes/nodeCrypto';

export const START_TIME = Date.parse('2027-03-13T08:42:17Z');
export const MINUTE_MS = 60_000;
export const RED_FOXES = { teamId: '001', teamName: 'Red Foxes' };

/** The real race operations on real SQL, with a fake clock. Requires Jest's fake timers. */
export class RaceFixture {
  readonly clock: FakeClock;
  readonly logError = jest.fn();
  service: RaceService;

  constructor(
    platform: 'android' | 'ios' = 'android',
    readonly disk = new FakeDisk(),
  ) {
    this.clock = new FakeClock(platform);
    this.service = this.createService();
  }

  get snapshot() {
    return this.service.store.getSnapshot();
  }

  registerTeam(team = RED_FOXES) {
    return this.service.registerTeam(team, this.clock.readSample());
  }

  scanControlPoint(pcId: string) {
    return this.service.recordScan({ kind: 'pc', pcId }, this.clock.readSample());
  }

  scanTestCode() {
    return this.service.recordScan({ kind: 'test' }, this.clock.readSample());
  }

  finishRace() {
    return this.service.finishRace(this.clock.readSample());
  }

  /** Registers the team, then records "PC 01" and so on, with 5 minutes after each. */
  async startRace(passageCount = 0, team = RED_FOXES) {
    await this.registerTeam(team);
    for (let seq = 1; seq <= passageCount; seq += 1) {
      await this.scanControlPoint(`PC ${String(seq).padStart(2, '0')}`);
      this.clock.skipTime(5 * MINUTE_MS);
    }
  }

  /** Kills the process and loads the stored race into a new service. */
  restartApp() {
    this.disk.dropConnection();
    this.service = this.createService();
    return this.service.loadRace();
  }

  async readPcIds() {
    const rows = await this.disk.queryRows('SELECT pc_id FROM passage ORDER BY seq');
    return rows.map((row) => row.pc_id);
  }

  async readRaceTables() {
    return {
      race: await this.disk.queryRows('SELECT * FROM race'),
      passage: await this.disk.queryRows('SELECT * FROM passage ORDER BY seq'),
    };
  }

  private createService() {
    const { disk, clock, logError } = this;
    return new RaceService({
      openDatabase: disk.openDatabase,
      clock,
      logError,
      crypto: nodeCrypto,
    });
  }
}
