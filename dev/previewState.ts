import { useSyncExternalStore } from 'react';

import type { CameraPermission } from '../src/services/types';
import { FakeClock, type FakeClockState } from '../test/fakes/fakeClock';

const STORAGE_KEY = 'trailstamp-preview-clock';

export interface PreviewState {
  /** Incremented to restart the app. */
  launchCount: number;
  isSmallPhone: boolean;
  isLargeText: boolean;
  isRealCamera: boolean;
  cameraPermission: CameraPermission['status'];
  shouldCameraFail: boolean;
  shouldRenderThrow: boolean;
  shouldFailNextWrite: boolean;
  shouldHoldWrites: boolean;
  shouldFailReads: boolean;
  /** The text of the code in front of the fake scanner. */
  presentedText: string | null;
  /** The latest call to a stand-in that has no visible effect in a browser. */
  lastDeviceCall: string;
}

let state: PreviewState = {
  launchCount: 0,
  isSmallPhone: false,
  isLargeText: false,
  isRealCamera: false,
  cameraPermission: 'granted',
  shouldCameraFail: false,
  shouldRenderThrow: false,
  shouldFailNextWrite: false,
  shouldHoldWrites: false,
  shouldFailReads: false,
  presentedText: null,
  lastDeviceCall: 'none',
};
const listeners = new Set<() => void>();

// The clock outlives a page reload, as the stored race does.
export const previewClock = new FakeClock('android');
const storedClock = localStorage.getItem(STORAGE_KEY);
if (storedClock) previewClock.state = JSON.parse(storedClock) as FakeClockState;

export function getPreviewState(): PreviewState {
  return state;
}

export function updatePreviewState(changes: Partial<PreviewState>): void {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

export function updateClock(changeClock: (clock: FakeClock) => void): void {
  changeClock(previewClock);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(previewClock.state));
  updatePreviewState({});
}

export function restartApp(): void {
  updatePreviewState({ launchCount: state.launchCount + 1 });
}

export function usePreviewState<Value>(selectValue: (state: PreviewState) => Value): Value {
  return useSyncExternalStore(subscribe, () => selectValue(state));
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
