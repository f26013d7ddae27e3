import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

/** It is stored as it is, so changes need a migration. */
export interface PrintSetup {
  teamsText: string;
  controlPointsText: string;
  hasSuffixes: boolean;
  /** Random hex from which every suffix is derived. */
  suffixSecret: string;
}

export function createPrintSetup(): PrintSetup {
  const suffixSecret = bytesToHex(randomBytes(32));
  return { teamsText: '', controlPointsText: '', hasSuffixes: true, suffixSecret };
}
