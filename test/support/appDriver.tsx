import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { App } from '../../App';
import { createFakeCamera } from '../fakes/fakeCamera';
import { nodeCrypto } from '../fakes/nodeCrypto';

import { RaceFixture, START_TIME } from './raceFixture';

const FRAME_INTERVAL_MS = 30;
const MAX_TIMER_STEP_MS = 100;

export const TEAM_CODE = '##001**Red Foxes##';
export const TEST_CODE = '##PC**Test##';
export const PC_01_CODE = '##PC**PC 01##';
export const PC_02_CODE = '##PC**PC 02##';
export const SAVE_FAILED = 'Could not save – try again';

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    return DeviceEventEmitter.addListener('fakeAppStateChange', listener);
  });
});

/** Drives the rendered app, over real SQL, on the platform of the Jest preset. */
export class AppDriver extends RaceFixture {
  readonly camera = createFakeCamera();
  readonly haptics = { playPattern: createAsyncMock() };
  readonly display = {
    maximizeBrightness: createAsyncMock(),
    restoreBrightness: createAsyncMock(),
    activateKeepAwake: createAsyncMock(),
    deactivateKeepAwake: createAsyncMock(),
  };
  readonly systemSettings = {
    openDateSettings: createAsyncMock(),
    openAppSettings: createAsyncMock(),
  };

  constructor(disk?) {
    super(Platform.OS, disk);
  }

  /** Starts a new process on the stored data. */
  async launch() {
    this.disk.dropConnection();
    const { clock, camera, haptics, display, systemSettings, logError } = this;
    const services = { clock, camera, haptics, display, systemSettings, logError };
    const openDatabase = this.disk.openDatabase;
    render(
      <App services={{ ...services, openDatabase, platform: Platform.OS, crypto: nodeCrypto }} />,
    );
    await advanceTime(0);
  }

  async relaunch() {
    screen.unmount();
    await this.launch();
  }

  /** Shows `text` to the camera for three frames. */
  async presentCode(text: string) {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) await this.emitFrame(text);
  }

  async emitFrame(...texts: string[]) {
    await act(async () => texts.forEach((text) => this.camera.props?.onScan(text)));
    await advanceTime(FRAME_INTERVAL_MS);
  }

  async openScannerAndScan(text: string) {
    await pressButton('Scan control point');
    await this.presentCode(text);
  }

  getHapticPatterns() {
    return this.haptics.playPattern.mock.calls.map(([pattern]) => pattern);
  }
}

/** Launches the app past the iOS notice. `prepare` sets up the stored data and the fakes. */
export async function launchApp(prepare: (app: AppDriver) => unknown = () => undefined) {
  const app = new AppDriver();
  await app.service.dismissClockNotice();
  await prepare(app);
  await app.launch();
  return app;
}

export function launchActiveRace(passageCount = 0) {
  return launchApp((app) => app.startRace(passageCount));
}

export function launchFinishedRace(passageCount: number) {
  return launchApp(async (app) => {
    await app.startRace(passageCount);
    await app.finishRace();
  });
}

/** Advances in steps, because `act` renders, and so starts new timers, only when it returns. */
export async function advanceTime(durationMs: number) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, MAX_TIMER_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function advanceFrames(frameCount: number) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) await advanceTime(17);
}

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string) {
  fireEvent.press(getButton(name));
  await advanceTime(0);
}

export async function confirmFinish() {
  await pressButton('Finish race');
  await advanceTime(1_000);
  await pressButton('Finish race');
  await advanceFrames(4);
}

export async function selectTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceFrames(2);
}

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  await act(async () => void DeviceEventEmitter.emit('fakeAppStateChange', state));
  await advanceTime(0);
}

export async function pressHardwareBack() {
  await act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

/** Android's back button, or the event that iOS sends after a back swipe. */
export async function goBack() {
  if (Platform.OS === 'android') return pressHardwareBack();
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await advanceTime(0);
}

export function getCodeText(label: string): string {
  return screen.getByRole('img', { name: label }).findByType(QRCode).props.value;
}

export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

function createAsyncMock() {
  return jest.fn(async (..._args: unknown[]) => undefined);
}
