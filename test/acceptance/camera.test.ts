import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchActiveRace,
  PC_01_CODE,
  pressButton,
  setAppState,
} from '../support/appDriver';

async function openScanner(permission = { status: 'granted', canAskAgain: true }) {
  const app = await launchActiveRace();
  app.camera.permission = permission;
  await pressButton('Scan control point');
  return app;
}

function pressTorch() {
  fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
}

async function openScannerWithTorch() {
  const app = await openScanner();
  act(() => app.camera.props.onReady());
  pressTorch();
  return app;
}

describe('the permission', () => {
  test('is requested after an explanation', async () => {
    const app = await openScanner({ status: 'undetermined', canAskAgain: true });
    expect(app.camera.requestPermission).not.toHaveBeenCalled();
    app.camera.permission = { status: 'granted', canAskAgain: true };
    await pressButton('Continue');

    expect(app.camera.props).not.toBeNull();
  });

  test('is read again on return from Settings', async () => {
    const app = await openScanner({ status: 'denied', canAskAgain: false });
    await setAppState('background');
    app.camera.permission = { status: 'granted', canAskAgain: true };
    await setAppState('active');

    expect(app.camera.props).not.toBeNull();
  });

  test('offers both Settings and a new request if the phone can ask again', async () => {
    const app = await openScanner({ status: 'denied', canAskAgain: true });
    await pressButton('Ask again');

    expect(app.camera.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});

describe('the camera', () => {
  test('stops when the scanner closes', async () => {
    const app = await openScanner();
    await pressButton('Close scanner');

    expect(app.camera.props).toBeNull();
  });

  test('stops in the background', async () => {
    const app = await openScanner();
    await setAppState('background');

    expect(app.camera.props).toBeNull();
  });

  test('keeps its callback and is not remounted during a scan', async () => {
    const app = await openScanner();
    const { onScan } = app.camera.props;
    await app.presentCode(PC_01_CODE);
    await pressButton('Scan another');

    expect(app.camera.props.onScan).toBe(onScan);
    expect(app.camera.mountCount).toBe(1);
  });

  test('is remounted by "Try again" after it failed to start', async () => {
    const app = await openScanner();
    act(() => app.camera.props.onMountError(new Error('Camera in use')));
    expect(screen.getByText('The camera did not start')).toBeVisible();
    await pressButton('Try again');

    expect(app.camera.mountCount).toBe(2);
  });

  test('counts as failed if it is not ready after 10 s', async () => {
    await openScanner();
    await advanceTime(10_000);

    expect(screen.getByText('The camera did not start')).toBeVisible();
  });

  test('keeps running once it is ready', async () => {
    const app = await openScanner();
    act(() => app.camera.props.onReady());
    await advanceTime(10_000);

    expect(app.camera.props).not.toBeNull();
  });

  test('suggests more distance after 5 s without a read', async () => {
    await openScanner();
    await advanceTime(5_000);

    expect(screen.getByText(/further away/)).toBeVisible();
  });
});

describe('the torch', () => {
  test('stays off until the camera is ready', async () => {
    const app = await openScanner();
    pressTorch();

    expect(app.camera.props.isTorchOn).toBe(false);
  });

  test('turns on once the camera is ready', async () => {
    const app = await openScannerWithTorch();

    expect(app.camera.props.isTorchOn).toBe(true);
  });

  test('is off when the camera mounts again', async () => {
    const app = await openScannerWithTorch();
    await setAppState('background');
    await setAppState('active');

    expect(app.camera.props.isTorchOn).toBe(false);
  });
});
