import type { Race } from '../../domain/race';

export const RACE_COLUMNS = `
  id, team_id AS teamId, team_name AS teamName, state, registered_at AS registeredAt,
  device_session AS deviceSession, secret_key AS secretKey, baseline_uptime AS baselineUptime,
  baseline_boot_count AS baselineBootCount, passage_count AS passageCount,
  finished_at AS finishedAt, result_payload AS resultPayload, checksum,
  signature_code AS signatureCode`;

export interface RaceRow extends Omit<Race, 'registrationBaseline'> {
  baselineUptime: number | null;
  baselineBootCount: number | null;
  finishedAt: number | null;
  resultPayload: string | null;
  checksum: string | null;
  signatureCode: string | null;
}

export function convertRaceRow(row: RaceRow): Race {
  const { finishedAt, resultPayload, checksum, signatureCode, ...activeColumns } = row;
  const { baselineUptime, baselineBootCount, ...fields } = activeColumns;
  const registrationBaseline =
    baselineUptime === null
      ? null
      : { wallTimeMs: row.registeredAt, uptimeMs: baselineUptime, bootCount: baselineBootCount };
  const race = { ...fields, registrationBaseline };

  if (row.state === 'active') return { ...race, state: 'active' };
  if (finishedAt === null || !resultPayload || !checksum || !signatureCode) {
    throw new Error(`Race ${row.id} has state "finished", but a result column is NULL`);
  }
  return { ...race, state: 'finished', finishedAt, resultPayload, checksum, signatureCode };
}
