import type { Tone } from '../../../src/theme/palettes';

import type { TeamStatus } from './teamRows';

export const STATUSES: Record<TeamStatus, { label: string; tone: Tone; description: string }> = {
  verified: {
    label: 'Verified',
    tone: 'success',
    description: 'The checksum, the signature and the check-in key all match.',
  },
  checksumMatches: {
    label: 'Checksum matches',
    tone: 'info',
    description: 'The result is complete. No check-in key is on file, so its origin is not proven.',
  },
  checkedIn: {
    label: 'Checked in',
    tone: 'info',
    description: 'The key is on file. Scan the result code at the finish.',
  },
  needsSignature: {
    label: 'Needs verification code',
    tone: 'warning',
    description: 'The result has been read, but not verified.',
  },
  altered: {
    label: 'Altered',
    tone: 'error',
    description: 'The checksum or the signature fails. Do not accept this result.',
  },
  differentPhone: {
    label: 'Different phone',
    tone: 'error',
    description: 'It is signed by another key than the one read at check-in.',
  },
  conflict: {
    label: 'Conflict',
    tone: 'warning',
    description: 'This team has a second key or result. Open its row and choose.',
  },
};
