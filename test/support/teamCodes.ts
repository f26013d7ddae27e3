import { splitResultPayload } from '../../src/domain/resultParts';
import type { ResultPassage } from '../../src/domain/resultPayload';
import { buildResultPayload } from '../../src/domain/resultPayload';
import { buildPublicKeyCode, buildSignatureCode } from '../../src/domain/verificationCodes';
import { nodeCrypto } from '../fakes/nodeCrypto';

const RACE_START = Date.parse('2027-03-13T08:00:00Z');
const LEG_DURATION_MS = 611_234;

interface Options {
  teamId?: string;
  teamName?: string;
  passageCount?: number;
  passages?: ResultPassage[];
  finishedAt?: number;
  clockFlags?: string;
  secretKey?: string;
  deviceSession?: string;
}

/** The codes that one phone shows for one race. */
export async function buildTeamCodes(options: Options = {}) {
  const { teamId = '001', teamName = 'Red Foxes', passageCount = 3, clockFlags = 'OK' } = options;
  const { secretKey = nodeCrypto.createSecretKey(), deviceSession = nodeCrypto.createUuid() } =
    options;
  const startTime = RACE_START + (parseInt(teamId, 10) || 0) * 1_001;
  const passages =
    options.passages ??
    Array.from({ length: passageCount }, (_, index) => ({
      pcId: `PC ${String(index + 1).padStart(2, '0')}`,
      readAt: startTime + (index + 1) * LEG_DURATION_MS,
    }));
  const finishedAt = options.finishedAt ?? startTime + (passages.length + 1) * LEG_DURATION_MS;
  const result = { teamId, teamName, finishedAt, passages };
  const { payload, checksum } = await buildResultPayload(
    result,
    deviceSession,
    nodeCrypto.computeSha256,
  );
  return {
    secretKey,
    deviceSession,
    payload,
    parts: splitResultPayload(payload),
    key: buildPublicKeyCode(teamId, secretKey),
    signature: buildSignatureCode({ checksum, deviceSession, secretKey, clockFlags }),
  };
}
