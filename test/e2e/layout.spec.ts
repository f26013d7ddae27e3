import { expect, test } from '@playwright/test';

import { APP_STATES, showAppState, SMALL_LARGE_TEXT } from '../browser/appStates';

/** Runs in the page. Returns one line per control or text that breaks a layout rule. */
function findLayoutFaults(phone: HTMLElement) {
  const MIN_TARGET_SIZE = 48;
  const bounds = phone.getBoundingClientRect();
  const faults = [];
  const selectExposed = (selector) =>
    [...phone.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"], [data-testid$="backdrop"]'),
    );
  const findScroller = (element) => {
    if (element === phone) return null;
    return getComputedStyle(element).overflowY === 'auto'
      ? element
      : findScroller(element.parentElement);
  };
  // The part of an element that its scroll view does not clip.
  const getVisibleRect = (element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const clip = findScroller(element)?.getBoundingClientRect() ?? { top, bottom };
    return { left, right, top: Math.max(top, clip.top), bottom: Math.min(bottom, clip.bottom) };
  };

  for (const control of selectExposed('[tabindex="0"], button, input')) {
    const name = control.getAttribute('aria-label');
    const { width, height, top, bottom } = control.getBoundingClientRect();
    if (!name || !control.matches('[role], input'))
      faults.push(`No label or role: ${control.outerHTML}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE) faults.push(`Too small: ${name}`);
    const isOnScreen = top >= bounds.top && bottom <= bounds.bottom;
    if (!isOnScreen && !findScroller(control)) faults.push(`Off screen: ${name}`);
  }

  const texts = selectExposed('[dir="auto"]').map((element) => ({
    text: element.textContent,
    ...getVisibleRect(element),
  }));
  for (const [index, first] of texts.entries()) {
    if (first.left < bounds.left || first.right > bounds.right)
      faults.push(`Overflows: ${first.text}`);
    for (const second of texts.slice(index + 1)) {
      const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
      if (width > 1 && height > 1) faults.push(`Overlaps: ${first.text} / ${second.text}`);
    }
  }
  return { faults, textCount: texts.length };
}

for (const state of APP_STATES) {
  test(`${state.name} holds its layout at 320 x 568 with 1.5x text`, async ({ page }) => {
    const { phone } = await showAppState(page, state, SMALL_LARGE_TEXT);
    const { faults, textCount } = await phone.evaluate(findLayoutFaults);

    expect(textCount).toBeGreaterThan(1);
    expect(faults).toEqual([]);
  });
}
