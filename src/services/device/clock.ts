import { deviceClockModule } from '../../../modules/device-clock';
import type { ClockService } from '../types';

export const deviceClock: ClockService = {
  readSample: () => deviceClockModule.readSample(),
};
