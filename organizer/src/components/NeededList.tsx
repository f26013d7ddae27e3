import type { ReactElement } from 'react';

import type { ApplyEventChange } from '../hooks/useRaceEvent';
import { describeMissingParts, describeTeam } from '../results/notices';
import { discardPendingParts, type RaceEvent } from '../results/raceEvent';
import type { TeamRow } from '../results/teamRows';

interface Props {
  event: RaceEvent;
  rows: TeamRow[];
  changeEvent: ApplyEventChange;
}

/** What is still to be scanned. Unlike the latest notice, it survives other reads and a reload. */
export function NeededList({ event, rows, changeEvent }: Props): ReactElement | null {
  const partCounts = [...new Set(event.pendingParts.map((part) => part.partCount))];
  const rescanTeamIds = event.discardedResults
    .map(({ teamId }) => teamId)
    .filter((teamId) => !event.results.some((result) => result.teamId === teamId));
  const unsignedRows = rows.filter((row) => row.needsSignature);
  if (partCounts.length + rescanTeamIds.length + unsignedRows.length === 0) return null;

  return (
    <section className="card needed" aria-labelledby="needed-title">
      <h2 id="needed-title" className="label">
        Still needed
      </h2>
      <ul>
        {partCounts.map((partCount) => (
          <li key={partCount}>
            {describeMissingParts(event.pendingParts, partCount)}
            <button
              className="quiet"
              onClick={() => changeEvent((current) => discardPendingParts(current, partCount))}
            >
              Discard parts
            </button>
          </li>
        ))}
        {rescanTeamIds.map((teamId) => (
          <li key={`rescan ${teamId}`}>{describeTeam(teamId)}: every part again</li>
        ))}
        {unsignedRows.map(({ teamId, teamName }) => (
          <li key={`signature ${teamId}`}>{describeTeam(teamId, teamName)}: verification code</li>
        ))}
      </ul>
    </section>
  );
}
