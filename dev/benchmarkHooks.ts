import { previewClock } from './previewState';
import { databaseProbe } from './standIns/database';
import { emitFrame } from './standIns/fakeScanner';

// The benchmark drives the stand-ins directly, so the control panel's rendering is not measured.
Object.assign(window, { trailstampPreview: { emitFrame, clock: previewClock, databaseProbe } });
