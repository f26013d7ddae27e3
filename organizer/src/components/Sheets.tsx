import { QRCodeSVG } from 'qrcode.react';
import { memo, type ReactElement } from 'react';

import type { Team } from '../../../src/domain/race';
import { buildControlPointCode, buildTeamCode, TEST_CODE } from '../../../src/domain/scanCode';
import type { ControlPoint } from '../print/controlPointList';

export const CARDS_PER_SHEET = 6;

interface Props {
  teams: Team[];
  controlPoints: ControlPoint[];
}

/** A4 pages: the team cards, one sign per control point, and the Test sign. */
export const Sheets = memo(function Sheets({ teams, controlPoints }: Props): ReactElement {
  const sheetCount = Math.ceil(teams.length / CARDS_PER_SHEET);
  const teamsBySheet = Array.from({ length: sheetCount }, (_, index) =>
    teams.slice(index * CARDS_PER_SHEET, (index + 1) * CARDS_PER_SHEET),
  );
  return (
    <>
      {teamsBySheet.map((sheetTeams, index) => (
        <div key={index} className="sheet cards">
          {sheetTeams.map((team) => (
            <TeamCard key={team.teamId} team={team} />
          ))}
        </div>
      ))}
      {controlPoints.map(({ name, suffix, pcId }) => (
        <Sign
          key={pcId}
          heading="Control point"
          code={buildControlPointCode(pcId)}
          name={name}
          suffix={suffix}
          instruction="Phone dead? Write down this id and the time."
        />
      ))}
      <Sign
        heading="Try it before the start"
        code={TEST_CODE}
        name="Test"
        suffix=""
        instruction="Tap Scan control point and scan this code. It is never recorded."
      />
    </>
  );
});

function TeamCard({ team }: { team: Team }): ReactElement {
  return (
    <div className="team-card">
      <PrintedCode text={buildTeamCode(team)} />
      <p className={`card-id ${getLengthClass(team.teamId)}`} dir="auto">
        {team.teamId}
      </p>
      <p className="card-name" dir="auto">
        {team.teamName}
      </p>
      <p className="card-instruction">In Trailstamp, tap Scan team code</p>
    </div>
  );
}

interface SignProps {
  heading: string;
  code: string;
  name: string;
  suffix: string;
  instruction: string;
}

function Sign({ heading, code, name, suffix, instruction }: SignProps): ReactElement {
  return (
    <div className="sheet sign">
      <p className="sign-heading">{heading}</p>
      <PrintedCode text={code} />
      <p className={`sign-id ${getLengthClass(name)}`}>
        <bdi>{name}</bdi> {suffix && <span className="suffix">{suffix}</span>}
      </p>
      <p className="sign-instruction">{instruction}</p>
    </div>
  );
}

// Level Q recovers up to 25% of the codewords of a damaged print.
function PrintedCode({ text }: { text: string }): ReactElement {
  return <QRCodeSVG value={text} level="Q" marginSize={4} aria-label={text} />;
}

function getLengthClass({ length }: string): string {
  if (length <= 6) return 'short';
  if (length <= 20) return 'medium';
  return length <= 70 ? 'long' : 'longest';
}
