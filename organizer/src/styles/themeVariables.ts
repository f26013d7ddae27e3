import {
  bannerColors,
  darkPalette,
  fixedColors,
  lightPalette,
  type Tone,
} from '../../../src/theme/palettes';

const THEMED_COLORS = [
  'background',
  'surface',
  'surfaceVariant',
  'text',
  'supportingText',
  'outline',
  'panel',
] as const;
const TONES: Tone[] = ['success', 'info', 'warning', 'error'];

/** Exposes the app's palettes to the style sheets as custom properties. */
export function applyThemeVariables({ style }: HTMLElement): void {
  for (const name of THEMED_COLORS) {
    style.setProperty(`--${name}`, `light-dark(${lightPalette[name]}, ${darkPalette[name]})`);
  }
  for (const tone of TONES) {
    for (const role of ['foreground', 'background'] as const) {
      const [light, dark] = [lightPalette, darkPalette].map(({ tones }) => tones[tone][role]);
      style.setProperty(`--${tone}-${role}`, `light-dark(${light}, ${dark})`);
      style.setProperty(`--${tone}-banner-${role}`, bannerColors[tone][role]);
    }
  }
  for (const name of [
    'brandAccent',
    'panelText',
    'panelLabel',
    'panelAccent',
    'backdrop',
  ] as const) {
    style.setProperty(`--${name}`, fixedColors[name]);
  }
}
