import { useMemo, useState, type ReactElement } from 'react';
import { IoPrintOutline } from 'react-icons/io5';

import { formatCount } from '../../../src/domain/formatting';
import { ListField } from '../components/ListField';
import { CARDS_PER_SHEET, Sheets } from '../components/Sheets';
import { useIsPrinting } from '../hooks/useIsPrinting';
import type { PrintSetupControl } from '../hooks/usePrintSetup';

const PREVIEW_SIGN_COUNT = 4;
const REFUSAL_MESSAGE = 'Fix the refused lines to print.';

export function PrintView({
  setup,
  teams,
  controlPoints,
  hasSaveFailed,
  changeSetup,
}: PrintSetupControl): ReactElement {
  const isPrinting = useIsPrinting();
  const [isPreparing, setIsPreparing] = useState(false);
  const previewTeams = useMemo(() => teams.items.slice(0, CARDS_PER_SHEET), [teams]);
  const previewSigns = useMemo(
    () => controlPoints.items.slice(0, PREVIEW_SIGN_COUNT),
    [controlPoints],
  );

  const hasErrors = teams.errors.length + controlPoints.errors.length > 0;
  const pageCount =
    Math.ceil(teams.items.length / CARDS_PER_SHEET) + controlPoints.items.length + 1;
  const isPreviewPartial =
    teams.items.length > CARDS_PER_SHEET || controlPoints.items.length > PREVIEW_SIGN_COUNT;

  // Drawing thousands of codes blocks the page, so the busy label is painted first.
  function printSheets(): void {
    setIsPreparing(true);
    requestAnimationFrame(() =>
      setTimeout(() => {
        window.print();
        setIsPreparing(false);
      }),
    );
  }

  if (isPrinting && hasErrors) return <p className="empty">{REFUSAL_MESSAGE}</p>;
  if (isPrinting) return <Sheets teams={teams.items} controlPoints={controlPoints.items} />;
  return (
    <main className="two-columns">
      <div className="column">
        <ListField
          label="Teams"
          hint="Paste two columns from a spreadsheet: id and name."
          placeholder={'001, Red Foxes\n002, Blue Herons'}
          text={setup.teamsText}
          summary={formatCount(teams.items.length, 'team')}
          errors={teams.errors}
          onChange={(teamsText) => changeSetup({ teamsText })}
        >
          {teams.headerLineNumber && (
            <p className="callout info">Line {teams.headerLineNumber} was skipped as a header.</p>
          )}
        </ListField>
        <ListField
          label="Control points"
          hint="One per line. Results are checked against this list, so keep it whole when you reprint."
          placeholder={'PC 01\nPC 02\nRiver crossing'}
          text={setup.controlPointsText}
          summary={formatCount(controlPoints.items.length, 'control point')}
          errors={controlPoints.errors}
          onChange={(controlPointsText) => changeSetup({ controlPointsText })}
        >
          <label className="checkbox">
            <input
              type="checkbox"
              checked={setup.hasSuffixes}
              onChange={(event) => changeSetup({ hasSuffixes: event.target.checked })}
            />
            <span>
              <strong>Add a random suffix to each id</strong>
              Teams cannot make the code without going there. It stays the same on reprints.
            </span>
          </label>
        </ListField>
      </div>
      <div className="column">
        <div className="toolbar">
          <h2>Preview</h2>
          <button className="primary" disabled={hasErrors || isPreparing} onClick={printSheets}>
            <IoPrintOutline aria-hidden />
            {isPreparing ? 'Preparing…' : `Print ${formatCount(pageCount, 'page')}`}
          </button>
        </div>
        {hasSaveFailed && (
          <p role="alert" className="callout error">
            Could not save these lists. They will be lost when this page closes.
          </p>
        )}
        {hasErrors && <p className="callout warning">{REFUSAL_MESSAGE}</p>}
        <div className="sheet-preview">
          <Sheets teams={previewTeams} controlPoints={previewSigns} />
        </div>
        <p className="supporting">
          {isPreviewPartial && 'The preview shows the first pages of each kind. '}
          Print on A4 at 100%. To reprint one sign, choose its page in the print dialog.
        </p>
      </div>
    </main>
  );
}
