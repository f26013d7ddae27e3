import type { SignatureCode } from '../../../src/domain/verificationCodes';

import {
  getEffectiveCandidate,
  type CheckInKey,
  type RaceEvent,
  type StoredResult,
} from './raceEvent';

export interface Verdict {
  status: 'verified' | 'checksumMatches' | 'differentPhone' | 'altered' | 'needsSignature';
  /** The `SIG` code that the status is derived from. */
  signature?: SignatureCode;
}

/** Look-ups over one `RaceEvent`, and the rule that pairs `SIG` codes with results. */
export class EventIndex {
  private readonly keysByTeam: Map<string, CheckInKey[]>;
  private readonly resultsByTeam: Map<string, StoredResult[]>;
  private readonly signaturesByChecksum: Map<string, SignatureCode[]>;
  /** Only the codes whose checksum belongs to no result. */
  private readonly unmatchedSignaturesByKey: Map<string, SignatureCode[]>;

  constructor({ keys, results, signatures }: RaceEvent) {
    const checksums = new Set(results.map((result) => result.checksum));
    const unmatchedSignatures = signatures.filter((code) => !checksums.has(code.checksum));
    this.keysByTeam = groupItems(keys, (key) => key.teamId);
    this.resultsByTeam = groupItems(results, (result) => result.teamId);
    this.signaturesByChecksum = groupItems(signatures, (code) => code.checksum);
    this.unmatchedSignaturesByKey = groupItems(unmatchedSignatures, (code) => code.publicKey);
  }

  listTeamIds(): string[] {
    return [...new Set([...this.keysByTeam.keys(), ...this.resultsByTeam.keys()])];
  }

  listKeys(teamId: string): CheckInKey[] {
    return this.keysByTeam.get(teamId) ?? [];
  }

  listResults(teamId: string): StoredResult[] {
    return this.resultsByTeam.get(teamId) ?? [];
  }

  /** Pairs by checksum, else by check-in key. A valid code takes precedence over an invalid one. */
  getVerdict({ teamId, checksum, validSignatures }: StoredResult): Verdict {
    const keys = this.listKeys(teamId);
    const effectiveKey = getEffectiveCandidate(keys);
    const acceptedKeys = effectiveKey ? [effectiveKey] : keys;

    const signature = validSignatures.find((code) =>
      acceptedKeys.some((key) => key.publicKey === code.publicKey),
    );
    if (signature) return { status: 'verified', signature };
    if (validSignatures[0]) {
      const status = keys.length > 0 ? 'differentPhone' : 'checksumMatches';
      return { status, signature: validSignatures[0] };
    }

    const failedSignature =
      this.signaturesByChecksum.get(checksum)?.[0] ??
      (effectiveKey && this.unmatchedSignaturesByKey.get(effectiveKey.publicKey)?.[0]);
    return { status: failedSignature ? 'altered' : 'needsSignature', signature: failedSignature };
  }
}

function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  return groups;
}
