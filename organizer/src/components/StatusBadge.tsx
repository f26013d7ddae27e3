import type { ReactElement } from 'react';

import { ToneIcon } from './ToneIcon';
import { STATUSES } from '../results/statuses';
import type { TeamStatus } from '../results/teamRows';

export function StatusBadge({ status }: { status: TeamStatus }): ReactElement {
  const { label, tone, meaning } = STATUSES[status];
  return (
    <span className={`pill ${tone}`} title={meaning}>
      <ToneIcon tone={tone} />
      {label}
    </span>
  );
}
