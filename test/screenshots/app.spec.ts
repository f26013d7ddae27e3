import { test } from '@playwright/test';

import { APP_STATES, DISPLAY_VARIANTS, showAppState } from '../browser/appStates';

for (const variant of DISPLAY_VARIANTS) {
  for (const state of APP_STATES) {
    test(`${variant.name}/${state.name}`, async ({ page }) => {
      const preview = await showAppState(page, state, variant);
      await preview.captureScreen(`screenshots/${variant.name}/${state.name}.png`);
    });
  }
}
