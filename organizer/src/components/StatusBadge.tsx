import type { ReactElement } from 'react';

import { STATUSES } from '../results/statuses';
import type { TeamStatus } from '../results/teamRows';

import { ToneIcon } from './ToneIcon';

export function StatusBadge({ status }: { status: TeamStatus }): ReactElement {
  const { label, tone, description } = STATUSES[status];
  return (
    <span className={`pill ${tone}`} title={description}>
      <ToneIcon tone={tone} />
      {label}
    </span>
  );
}
