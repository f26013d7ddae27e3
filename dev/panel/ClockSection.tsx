import type { ReactElement } from 'react';

import { formatShortDuration } from '../../src/domain/formatting';
import type { FakeClock, FakeClockState } from '../../test/fakes/fakeClock';
import { previewClock, restartApp, updateClock, usePreviewState } from '../previewState';

import { Toggle } from './Toggle';

const MINUTE_MS = 60_000;

const CLOCK_ACTIONS: Record<string, (clock: FakeClock) => void> = {
  'Let 2 min pass': (clock) => clock.skipTime(2 * MINUTE_MS),
  'Let 1 h pass': (clock) => clock.skipTime(60 * MINUTE_MS),
  'Move clock +10 min': (clock) => clock.moveWallClock(10 * MINUTE_MS),
  'Move clock −10 min': (clock) => clock.moveWallClock(-10 * MINUTE_MS),
};

export function ClockSection(): ReactElement {
  usePreviewState((state) => state);
  const { platform, autoTime, autoZone, offsetMs } = previewClock.state;

  function setClockState(changes: Partial<FakeClockState>): void {
    updateClock((clock) => Object.assign(clock.state, changes));
  }

  function setIosBehaviour(isIos: boolean): void {
    setClockState({ platform: isIos ? 'ios' : 'android' });
    restartApp();
  }

  function rebootPhone(): void {
    updateClock((clock) => clock.reboot());
    restartApp();
  }

  return (
    <section>
      <h2>
        Clock
        {offsetMs !== 0 &&
          ` · ${formatShortDuration(offsetMs)} ${offsetMs > 0 ? 'ahead' : 'behind'}`}
      </h2>
      <div className="row">
        <Toggle
          label="Automatic time"
          isChecked={autoTime}
          onChange={(isOn) => setClockState({ autoTime: isOn })}
        />
        <Toggle
          label="Automatic time zone"
          isChecked={autoZone}
          onChange={(isOn) => setClockState({ autoZone: isOn })}
        />
        <Toggle
          label="iOS clock behaviour"
          isChecked={platform === 'ios'}
          onChange={setIosBehaviour}
        />
      </div>
      <div className="row">
        {Object.entries(CLOCK_ACTIONS).map(([label, changeClock]) => (
          <button key={label} onClick={() => updateClock(changeClock)}>
            {label}
          </button>
        ))}
        <button onClick={rebootPhone}>Reboot</button>
      </div>
    </section>
  );
}
