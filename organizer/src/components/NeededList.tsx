import type { ReactElement } from 'react';

import type { ApplyEventChange } from '../hooks/useRaceEvent';
import { listRescanTeamIds, listUnpairedSignatures } from '../results/neededCodes';
import { describeMissingParts, describeTeam } from '../results/notices';
import { discardPendingParts, discardSignature, type RaceEvent } from '../results/raceEvent';
import type { TeamRow } from '../results/teamRows';

interface NeededItem {
  text: string;
  discard?: (event: RaceEvent) => RaceEvent;
}

interface Props {
  event: RaceEvent;
  rows: TeamRow[];
  changeEvent: ApplyEventChange;
}

/** What is still to be scanned. Unlike the latest notice, it survives other reads and a reload. */
export function NeededList({ event, rows, changeEvent }: Props): ReactElement | null {
  const items = listNeededItems(event, rows);
  if (items.length === 0) return null;
  return (
    <section className="card needed" aria-labelledby="needed-title">
      <h2 id="needed-title" className="label">
        Still needed
      </h2>
      <ul>
        {items.map(({ text, discard }, index) => (
          <li key={index}>
            {text}
            {discard && (
              <button className="quiet" onClick={() => changeEvent(discard)}>
                Discard
              </button>
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}

function listNeededItems(event: RaceEvent, rows: TeamRow[]): NeededItem[] {
  const rescanTeamIds = listRescanTeamIds(event);
  const partCounts = [...new Set(event.pendingParts.map((part) => part.partCount))];
  const signatureItems = listUnpairedSignatures(event).flatMap((signature): NeededItem[] => {
    const teamId = event.keys.find((key) => key.publicKey === signature.publicKey)?.teamId;
    if (teamId && rescanTeamIds.includes(teamId)) return [];
    const text = teamId
      ? `${describeTeam(teamId)}: result code`
      : 'The result of an unpaired verification code';
    return [{ text, discard: (current) => discardSignature(current, signature) }];
  });
  return [
    ...partCounts.map((partCount) => ({
      text: describeMissingParts(event.pendingParts, partCount),
      discard: (current: RaceEvent) => discardPendingParts(current, partCount),
    })),
    ...rescanTeamIds.map((teamId) => ({ text: `${describeTeam(teamId)}: every part again` })),
    ...signatureItems,
    ...rows
      .filter((row) => row.needsSignature)
      .map(({ teamId, teamName }) => ({
        text: `${describeTeam(teamId, teamName)}: verification code`,
      })),
  ];
}
