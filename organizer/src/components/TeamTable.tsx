import { Fragment, memo, useState, type ReactElement } from 'react';
import { IoChevronForward } from 'react-icons/io5';

import { formatDay, formatLocalTime } from '../../../src/domain/formatting';
import type { ApplyEventChange } from '../hooks/useRaceEvent';
import type { TeamRow, TeamStatus } from '../results/teamRows';

import { StatusBadge } from './StatusBadge';
import { TeamDetails } from './TeamDetails';

const COLUMNS = ['Team', 'Passages', 'Finish', 'Status', 'Warnings'];

export function TeamTable(props: { rows: TeamRow[]; changeEvent: ApplyEventChange }): ReactElement {
  const [openTeamId, setOpenTeamId] = useState<string | null>(null);
  return (
    <table className="card teams" aria-label="Teams">
      <thead>
        <tr>
          {COLUMNS.map((column) => (
            <th key={column} scope="col" className="label">
              {column}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {props.rows.map((row) => (
          <Fragment key={row.teamId}>
            <SummaryRow
              teamId={row.teamId}
              teamName={row.teamName}
              status={row.status}
              passageCount={row.result?.passages.length}
              finishedAt={row.result?.finishedAt}
              warningLines={row.warnings.join('\n')}
              isOpen={row.teamId === openTeamId}
              onOpenChange={setOpenTeamId}
            />
            {row.teamId === openTeamId && (
              <tr className="details">
                <td colSpan={COLUMNS.length}>
                  <TeamDetails row={row} changeEvent={props.changeEvent} />
                </td>
              </tr>
            )}
          </Fragment>
        ))}
      </tbody>
    </table>
  );
}

// The values are primitives, so a read renders only the row that it changes.
interface SummaryRowProps {
  teamId: string;
  teamName: string;
  status: TeamStatus;
  passageCount: number | undefined;
  finishedAt: number | undefined;
  warningLines: string;
  isOpen: boolean;
  onOpenChange: (teamId: string | null) => void;
}

const SummaryRow = memo(function SummaryRow(props: SummaryRowProps): ReactElement {
  const { teamId, finishedAt, warningLines, isOpen } = props;
  // A click on the button bubbles to the row, so the whole row is the target.
  return (
    <tr className="summary-row" onClick={() => props.onOpenChange(isOpen ? null : teamId)}>
      <th scope="row">
        <button aria-expanded={isOpen}>
          <IoChevronForward aria-hidden />
          <bdi className="bib" title={teamId}>
            {teamId}
          </bdi>
          <bdi className="team-name" title={props.teamName}>
            {props.teamName}
          </bdi>
        </button>
      </th>
      <td className="number">{props.passageCount ?? '–'}</td>
      <td className="number">
        {finishedAt === undefined ? (
          '–'
        ) : (
          <>
            {formatLocalTime(finishedAt)} <small>{formatDay(finishedAt)}</small>
          </>
        )}
      </td>
      <td>
        <StatusBadge status={props.status} />
      </td>
      <td>
        {warningLines && (
          <ul className="warnings">
            {warningLines.split('\n').map((warning, index) => (
              <li key={index}>{warning}</li>
            ))}
          </ul>
        )}
      </td>
    </tr>
  );
});
