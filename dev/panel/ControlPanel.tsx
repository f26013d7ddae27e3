import type { ReactElement } from 'react';

import { restartApp, updatePreviewState, usePreviewState } from '../previewState';
import { SCENARIOS } from '../scenarios/scenarios';
import { simulateBackgroundCycle } from '../standIns/appState';

import { ClockSection } from './ClockSection';
import { ScannerSection } from './ScannerSection';
import { FlagToggle, Toggle } from './Toggle';

export function ControlPanel(): ReactElement {
  const isLargeText = usePreviewState((state) => state.isLargeText);

  function setLargeText(isOn: boolean): void {
    updatePreviewState({ isLargeText: isOn });
    restartApp();
  }

  return (
    <aside className="panel" aria-label="Control panel">
      <header>
        <h1>Preview controls</h1>
        <p>Open a scanner in the app, then show it a code from here.</p>
      </header>
      <ScannerSection />
      <ClockSection />
      <section>
        <h2>Faults</h2>
        <div className="row">
          <FlagToggle label="Fail the next write" flag="shouldFailNextWrite" />
          <FlagToggle label="Hold writes" flag="shouldHoldWrites" />
          <FlagToggle label="Fail reads" flag="shouldFailReads" />
          <FlagToggle label="Camera fails to start" flag="shouldCameraFail" />
          <FlagToggle label="Scanner throws in render" flag="shouldRenderThrow" />
        </div>
      </section>
      <section>
        <h2>Phone</h2>
        <div className="row">
          <button onClick={simulateBackgroundCycle}>Leave the app and return</button>
          <button onClick={restartApp}>Restart the app</button>
          <FlagToggle label="Small phone" flag="isSmallPhone" />
          <Toggle label="Large text" isChecked={isLargeText} onChange={setLargeText} />
        </div>
        <label className="field">
          Load a sample race (replaces the stored one)
          <select value="" onChange={(event) => location.assign(`?scenario=${event.target.value}`)}>
            <option value="" disabled>
              Choose…
            </option>
            {Object.entries(SCENARIOS).map(([name, { title }]) => (
              <option key={name} value={name}>
                {title}
              </option>
            ))}
          </select>
        </label>
      </section>
      <DeviceCallLine />
    </aside>
  );
}

function DeviceCallLine(): ReactElement {
  return <p>Last device call: {usePreviewState((state) => state.lastDeviceCall)}</p>;
}
