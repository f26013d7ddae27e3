import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { CONTOUR_PATHS, LOGO_PATHS } from '../src/theme/artwork';
import { fixedColors, lightPalette } from '../src/theme/palettes';

const ICON_SIZE = 1024;
const LOGO_SIZE = 64;
// Android masks an adaptive icon to a circle of 66/108 of its width.
const ADAPTIVE_LOGO_FRACTION = 0.46;

const colorLogo = `
  <path d="${LOGO_PATHS.field}" fill="${fixedColors.bib.background}"/>
  <path d="${LOGO_PATHS.flag}" fill="${fixedColors.brandAccent}"/>
  <path d="${LOGO_PATHS.finder}" fill="${fixedColors.bib.foreground}" fill-rule="evenodd"/>`;
const monochromeLogo = `<path d="${LOGO_PATHS.field}${LOGO_PATHS.finder}" fill-rule="evenodd"/>`;
const contourBackground = `
  <rect width="100%" height="100%" fill="${lightPalette.panel}"/>
  <path d="${CONTOUR_PATHS.minor}${CONTOUR_PATHS.major}" transform="translate(-500 -300) scale(4.6)"
        fill="none" stroke="${fixedColors.panelAccent}" stroke-opacity="0.2" stroke-width="1.2"/>`;

function centerLogo(logo: string, widthFraction: number): string {
  const offset = (ICON_SIZE * (1 - widthFraction)) / 2;
  const scale = (ICON_SIZE * widthFraction) / LOGO_SIZE;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${logo}</g>`;
}

function writeIcon(fileName: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">${content}</svg>`;
  writeFileSync(`assets/${fileName}`, new Resvg(svg).render().asPng());
}

writeIcon('icon.png', contourBackground + centerLogo(colorLogo, 0.62));
writeIcon('adaptive-icon.png', centerLogo(colorLogo, ADAPTIVE_LOGO_FRACTION));
writeIcon('monochrome-icon.png', centerLogo(monochromeLogo, ADAPTIVE_LOGO_FRACTION));
writeIcon('splash-icon.png', centerLogo(colorLogo, 0.56));
