import { useState, type FormEvent, type ReactElement } from 'react';

import { updatePreviewState, usePreviewState } from '../previewState';
import { presentCode } from '../standIns/fakeScanner';

import { FlagToggle, Toggle } from './Toggle';

const SAMPLE_CODES = {
  'Team 001': '##001**Red Foxes##',
  Test: '##PC**Test##',
  'PC 01': '##PC**PC 01##',
  'PC 02': '##PC**PC 02##',
  'PC 03': '##PC**PC 03##',
  'Web address': 'https://example.org/race',
};

export function ScannerSection(): ReactElement {
  const [text, setText] = useState('');
  const permission = usePreviewState((state) => state.cameraPermission);

  function emitScan(event: FormEvent): void {
    event.preventDefault();
    presentCode(text);
  }

  return (
    <section>
      <h2>Scanner</h2>
      <form className="row" onSubmit={emitScan}>
        <label className="field">
          QR text
          <input
            value={text}
            placeholder="##PC**PC 07##"
            onChange={(event) => setText(event.target.value)}
          />
        </label>
        <button className="primary">Emit scan</button>
      </form>
      <div className="row">
        {Object.entries(SAMPLE_CODES).map(([label, code]) => (
          <button key={label} title={code} onClick={() => presentCode(code)}>
            {label}
          </button>
        ))}
      </div>
      <div className="row">
        <FlagToggle label="Use the real camera" flag="isRealCamera" />
        <Toggle
          label="Deny the camera"
          isChecked={permission === 'denied'}
          onChange={(isOn) => updatePreviewState({ cameraPermission: isOn ? 'denied' : 'granted' })}
        />
        <Toggle
          label="Permission not yet asked"
          isChecked={permission === 'undetermined'}
          onChange={(isOn) =>
            updatePreviewState({ cameraPermission: isOn ? 'undetermined' : 'granted' })
          }
        />
      </div>
    </section>
  );
}
