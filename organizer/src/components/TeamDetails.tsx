import type { ReactElement } from 'react';

import {
  formatCount,
  formatDay,
  formatSplit,
  formatLocalTime,
} from '../../../src/domain/formatting';
import type { ResultPassage } from '../../../src/domain/resultPayload';
import type { ApplyEventChange } from '../hooks/useRaceEvent';
import { chooseKey, chooseResult, type CheckInKey } from '../results/raceEvent';
import { STATUSES } from '../results/statuses';
import type { ResultView, TeamRow } from '../results/teamRows';

import { StatusBadge } from './StatusBadge';

export function TeamDetails({
  row,
  changeEvent,
}: {
  row: TeamRow;
  changeEvent: ApplyEventChange;
}): ReactElement {
  const { status, keys, results } = row;
  return (
    <div className="team-details">
      <p className="supporting">
        {status === 'conflict'
          ? 'Everything is kept. Choose what counts; you can change it later.'
          : STATUSES[status].description}
      </p>
      {keys.length > 1 &&
        keys.map((key, index) => (
          <div key={key.publicKey} className="candidate">
            <p>
              <strong>Key {index + 1}</strong> {describeKey(key, results)}
            </p>
            <ChoiceButton
              label={`key ${index + 1}`}
              isChosen={key.isChosen}
              onChoose={() => changeEvent((event) => chooseKey(event, key))}
            />
          </div>
        ))}
      {results.map((result, index) => (
        <div key={result.stored.payload}>
          {results.length > 1 && (
            <div className="candidate">
              <p>
                <strong>Result {index + 1}</strong> {describeResult(result)}
              </p>
              <StatusBadge status={result.status} />
              <ChoiceButton
                label={`result ${index + 1}`}
                isChosen={result.stored.isChosen}
                onChoose={() => changeEvent((event) => chooseResult(event, result.stored))}
              />
            </div>
          )}
          {result.passages.length > 0 && <PassageTable passages={result.passages} />}
        </div>
      ))}
    </div>
  );
}

function ChoiceButton(props: {
  label: string;
  isChosen: boolean;
  onChoose: () => void;
}): ReactElement {
  return (
    <button
      className={props.isChosen ? 'primary' : undefined}
      aria-pressed={props.isChosen}
      onClick={props.onChoose}
    >
      {props.isChosen ? 'Using' : 'Use'} {props.label}
    </button>
  );
}

function PassageTable({ passages }: { passages: ResultPassage[] }): ReactElement {
  return (
    <table className="passages" aria-label="Passages">
      <thead>
        <tr className="label">
          <th scope="col">No.</th>
          <th scope="col">Control point</th>
          <th scope="col">Day</th>
          <th scope="col">Time</th>
          <th scope="col">Split</th>
        </tr>
      </thead>
      <tbody>
        {passages.map(({ pcId, readAt }, index) => {
          const previous = passages[index - 1];
          return (
            <tr key={index}>
              <td>
                <span className="pill success">{index + 1}</span>
              </td>
              <th scope="row">
                <bdi>{pcId}</bdi>
              </th>
              <td className="supporting">{formatDay(readAt)}</td>
              <td className="number">{formatLocalTime(readAt)}</td>
              <td className="supporting">{previous && formatSplit(previous.readAt, readAt)}</td>
            </tr>
          );
        })}
      </tbody>
    </table>
  );
}

function describeKey({ publicKey, readAt }: CheckInKey, results: ResultView[]): string {
  const signedIndex = results.findIndex(({ stored }) =>
    stored.validSignatures.some((code) => code.publicKey === publicKey),
  );
  const usage =
    signedIndex === -1 ? 'It has signed no result.' : `It signed result ${signedIndex + 1}.`;
  return `Read ${formatDay(readAt)} at ${formatLocalTime(readAt)}. ${usage}`;
}

function describeResult({ passages, finishedAt, warnings }: ResultView): string {
  const summary = `${formatCount(passages.length, 'passage')}, finished ${formatDay(finishedAt)} at ${formatLocalTime(finishedAt)}`;
  return `${[summary, ...warnings].join('. ')}.`;
}
