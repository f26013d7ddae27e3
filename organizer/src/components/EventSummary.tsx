import type { ReactElement } from 'react';

import { formatNumber } from '../../../src/domain/formatting';
import type { TeamRow, TeamStatus } from '../results/teamRows';

import { ContourLines } from './ContourLines';

const PROBLEM_STATUSES: TeamStatus[] = ['altered', 'differentPhone', 'conflict'];

interface Props {
  rows: TeamRow[];
  isCheckInOpen: boolean;
  onCheckInChange: (isOpen: boolean) => void;
}

export function EventSummary({ rows, isCheckInOpen, onCheckInChange }: Props): ReactElement {
  const counts = {
    Teams: rows.length,
    Finished: rows.filter((row) => row.results.length > 0).length,
    'To review': rows.filter(
      (row) => PROBLEM_STATUSES.includes(row.status) || row.warnings.length > 0,
    ).length,
  };
  return (
    <section className="panel summary" aria-label="Summary">
      <ContourLines />
      <dl>
        {Object.entries(counts).map(([label, count]) => (
          <div key={label}>
            <dt className="label">{label}</dt>
            <dd>{formatNumber(count)}</dd>
          </div>
        ))}
      </dl>
      <div className="check-in">
        <p>
          <strong className={isCheckInOpen ? 'open' : undefined}>
            Check-in {isCheckInOpen ? 'open' : 'closed'}
          </strong>
          {isCheckInOpen ? 'It closes at the next result.' : 'New keys do not count.'}
        </p>
        <button onClick={() => onCheckInChange(!isCheckInOpen)}>
          {isCheckInOpen ? 'Close check-in' : 'Reopen check-in'}
        </button>
      </div>
    </section>
  );
}
