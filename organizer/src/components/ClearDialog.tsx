import { useState, type ReactElement } from 'react';

import { formatCount } from '../../../src/domain/formatting';

interface Props {
  teamCount: number;
  onConfirm: (includesPrintSetup: boolean) => void;
  onClose: () => void;
}

export function ClearDialog({ teamCount, onConfirm, onClose }: Props): ReactElement {
  const [includesPrintSetup, setIncludesPrintSetup] = useState(false);
  return (
    <dialog ref={openDialog} aria-labelledby="clear-title" onClose={onClose}>
      <form method="dialog">
        <h2 id="clear-title">Clear the event?</h2>
        <p className="supporting">
          This deletes the keys and results of <strong>{formatCount(teamCount, 'team')}</strong>. It
          cannot be undone, so export the CSV first.
        </p>
        <label className="checkbox">
          <input
            type="checkbox"
            checked={includesPrintSetup}
            onChange={(event) => setIncludesPrintSetup(event.target.checked)}
          />
          Also delete the lists in Print codes. New signs will get new suffixes.
        </label>
        <div className="dialog-buttons">
          <button>Cancel</button>
          <button className="destructive" onClick={() => onConfirm(includesPrintSetup)}>
            Delete and clear
          </button>
        </div>
      </form>
    </dialog>
  );
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}
