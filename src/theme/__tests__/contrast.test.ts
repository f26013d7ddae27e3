import { getContrast } from 'color2k';

import { bannerColors, codePalette, darkPalette, fixedColors, lightPalette } from '../palettes';

const MIN_TEXT_CONTRAST = 4.5;

describe.each(Object.entries({ lightPalette, darkPalette, codePalette }))('%s', (_, palette) => {
  const textColors = ['text', 'supportingText'];
  const backgrounds = ['background', 'surface', 'surfaceVariant'];

  test.each(textColors.flatMap((text) => backgrounds.map((background) => [text, background])))(
    '%s is legible on %s',
    (text, background) => expectLegible(palette[text], palette[background]),
  );

  test.each(Object.entries(palette.tones))('%s is legible on its container', (_, colors) =>
    expectLegible(colors.foreground, colors.background),
  );

  test.each(Object.entries(palette.tones))('%s is legible on the page', (_, colors) =>
    expectLegible(colors.foreground, palette.background),
  );

  test.each(['panelText', 'panelLabel', 'panelAccent'])('%s is legible on the panel', (name) =>
    expectLegible(fixedColors[name], palette.panel),
  );
});

test.each(['primary', 'destructive', 'bib'])('%s text is legible', (name) =>
  expectLegible(fixedColors[name].foreground, fixedColors[name].background),
);

test.each(Object.entries(bannerColors))('the %s banner is legible', (_, colors) =>
  expectLegible(colors.foreground, colors.background),
);

function expectLegible(foreground: string, background: string) {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
}
