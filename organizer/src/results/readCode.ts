import { parseResultPart } from '../../../src/domain/resultParts';
import { parseResultPayload } from '../../../src/domain/resultPayload';
import { parseScanCode } from '../../../src/domain/scanCode';
import {
  parsePublicKeyCode,
  parseSignatureCode,
  type PublicKeyCode,
} from '../../../src/domain/verificationCodes';

import { resolveJoinedResults } from './joinedResults';
import { clearChoice, type RaceEvent } from './raceEvent';
import type { ReadTransition } from './readOutcome';
import { readPart, readResult } from './readResult';
import { readSignature } from './readSignature';

const APP_OUTPUT_START = /^##(RES|SIG\*|KEY\*)/;

/** Applies one scanned or pasted text to `event`. `readAt` is the present time in epoch ms. */
export async function readCode(
  event: RaceEvent,
  text: string,
  readAt: number,
): Promise<ReadTransition> {
  const transition = await dispatchCode(event, text.trim(), readAt);
  const resolution = resolveJoinedResults(transition.event);
  const { outcome } = transition;
  // A read can also expose an earlier mix-up of another team. That rescan is listed, not announced.
  const needsRescan = 'teamId' in outcome && resolution.discardedTeamIds.includes(outcome.teamId);
  return { event: resolution.event, outcome: needsRescan ? { kind: 'rescanNeeded' } : outcome };
}

function dispatchCode(
  event: RaceEvent,
  text: string,
  readAt: number,
): ReadTransition | Promise<ReadTransition> {
  const key = parsePublicKeyCode(text);
  if (key) return readKey(event, key, readAt);
  const signature = parseSignatureCode(text);
  if (signature) return readSignature(event, signature);
  const part = parseResultPart(text);
  if (part) return readPart(event, part, readAt);
  if (parseResultPayload(text)) return readResult(event, text, [], readAt);

  const isRaceCode = !APP_OUTPUT_START.test(text) && parseScanCode(text).kind !== 'invalid';
  return { event, outcome: { kind: isRaceCode ? 'raceCode' : 'unreadable' } };
}

function readKey(
  event: RaceEvent,
  { teamId, publicKey }: PublicKeyCode,
  readAt: number,
): ReadTransition {
  if (event.keys.some((key) => key.teamId === teamId && key.publicKey === publicKey)) {
    return { event, outcome: { kind: 'repeated', teamId } };
  }
  if (!event.isCheckInOpen) return { event, outcome: { kind: 'checkInClosed', teamId } };
  const keys = [...clearChoice(event.keys, teamId), { teamId, publicKey, readAt, isChosen: false }];
  return { event: { ...event, keys }, outcome: { kind: 'accepted', teamId } };
}
