import type { ActiveRace, FinishedRace, Passage, Race } from '../../domain/race';
import type { SqlDatabase, SqlValue } from '../types';

import { convertRaceRow, RACE_COLUMNS, type RaceRow } from './raceRow';

export interface RaceSnapshot {
  race: Race | null;
  lastPassage: Passage | null;
  /** The largest read time, or 0. It exceeds the last passage's if the clock was set back. */
  maxReadAt: number;
  isClockNoticeDismissed: boolean;
}

const SELECT_PASSAGES = `
  SELECT race_id AS raceId, seq, pc_id AS pcId, read_at AS readAt, uptime_at AS uptimeAt,
         boot_count AS bootCount
  FROM passage`;

// A statement without parameters takes one native call instead of three.
type Statement = string | [source: string, params: SqlValue[]];

/** The app's SQL. Calls must not overlap, because a statement joins any open transaction. */
export class RaceStorage {
  constructor(private readonly database: SqlDatabase) {}

  async readSnapshot(): Promise<RaceSnapshot> {
    const raceRow = await this.database.getFirstAsync<RaceRow>(
      `SELECT ${RACE_COLUMNS} FROM race`,
      [],
    );
    const lastPassage = await this.database.getFirstAsync<Passage>(
      `${SELECT_PASSAGES} ORDER BY seq DESC LIMIT 1`,
      [],
    );
    const maxRow = await this.database.getFirstAsync<{ readAt: number | null }>(
      'SELECT max(read_at) AS readAt FROM passage',
      [],
    );
    const noticeRow = await this.database.getFirstAsync(
      "SELECT 1 FROM dismissed_notice WHERE name = 'clock'",
      [],
    );
    return {
      race: raceRow && convertRaceRow(raceRow),
      lastPassage,
      maxReadAt: maxRow?.readAt ?? 0,
      isClockNoticeDismissed: noticeRow !== null,
    };
  }

  findLatestPassage(pcId: string): Promise<Passage | null> {
    return this.database.getFirstAsync(
      `${SELECT_PASSAGES} WHERE pc_id = ? ORDER BY seq DESC LIMIT 1`,
      [pcId],
    );
  }

  listPassagesBySeq(): Promise<Passage[]> {
    return this.database.getAllAsync(`${SELECT_PASSAGES} ORDER BY seq`, []);
  }

  listPassagesByReadTime(limit: number): Promise<Passage[]> {
    return this.database.getAllAsync(`${SELECT_PASSAGES} ORDER BY read_at, seq LIMIT ?`, [limit]);
  }

  insertRace(race: ActiveRace): Promise<void> {
    return this.commitStatements([
      `INSERT INTO race (id, team_id, team_name, state, registered_at, device_session, secret_key,
                         baseline_uptime, baseline_boot_count)
       VALUES (?, ?, ?, 'active', ?, ?, ?, ?, ?)`,
      [
        race.id,
        race.teamId,
        race.teamName,
        race.registeredAt,
        race.deviceSession,
        race.secretKey,
        race.registrationBaseline?.uptimeMs ?? null,
        race.registrationBaseline?.bootCount ?? null,
      ],
    ]);
  }

  insertPassage({ seq, raceId, pcId, readAt, uptimeAt, bootCount }: Passage): Promise<void> {
    return this.commitStatements(
      [
        `INSERT INTO passage (seq, race_id, pc_id, read_at, uptime_at, boot_count)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [seq, raceId, pcId, readAt, uptimeAt, bootCount],
      ],
      'UPDATE race SET passage_count = passage_count + 1',
    );
  }

  /** An INSERT, because SQLite skips an UPDATE that changes nothing, even on a full disk. */
  insertWriteProbe(readAt: number): Promise<void> {
    return this.commitStatements(['INSERT INTO write_probe (read_at) VALUES (?)', [readAt]]);
  }

  saveResult({ finishedAt, resultPayload, checksum, signatureCode }: FinishedRace): Promise<void> {
    return this.commitStatements([
      `UPDATE race SET state = 'finished', finished_at = ?, result_payload = ?, checksum = ?,
                       signature_code = ?`,
      [finishedAt, resultPayload, checksum, signatureCode],
    ]);
  }

  deleteRace(): Promise<void> {
    return this.commitStatements(
      'DELETE FROM write_probe',
      'DELETE FROM passage',
      'DELETE FROM race',
    );
  }

  dismissClockNotice(): Promise<void> {
    return this.commitStatements("INSERT OR IGNORE INTO dismissed_notice VALUES ('clock')");
  }

  private commitStatements(...statements: Statement[]): Promise<void> {
    return this.database.withTransactionAsync(async () => {
      for (const statement of statements) {
        if (typeof statement === 'string') await this.database.execAsync(statement);
        else await this.database.runAsync(...statement);
      }
    });
  }
}
