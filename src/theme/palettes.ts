export type Tone = 'success' | 'info' | 'warning' | 'error';

export interface ColorPair {
  foreground: string;
  background: string;
}

export interface Palette {
  background: string;
  surface: string;
  /** Fill of tab tracks and disabled buttons. */
  surfaceVariant: string;
  text: string;
  supportingText: string;
  outline: string;
  panel: string;
  tones: Record<Tone, ColorPair>;
}

export const lightPalette: Palette = {
  background: '#F5F8F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EFEC',
  text: '#0F1A16',
  supportingText: '#55635D',
  outline: '#00000014',
  panel: '#0A1A14',
  tones: {
    success: { foreground: '#047857', background: '#DCFCE9' },
    info: { foreground: '#0369A1', background: '#E0F2FE' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    error: { foreground: '#B91C1C', background: '#FEE7E7' },
  },
};

export const darkPalette: Palette = {
  background: '#060F0C',
  surface: '#111E19',
  surfaceVariant: '#1B2B25',
  text: '#F1F5F3',
  supportingText: '#9DB0A8',
  outline: '#FFFFFF17',
  panel: '#0E261D',
  tones: {
    success: { foreground: '#34D399', background: '#0B2E21' },
    info: { foreground: '#7DD3FC', background: '#0C2A3D' },
    warning: { foreground: '#FBBF24', background: '#33240A' },
    error: { foreground: '#FCA5A5', background: '#3B1517' },
  },
};

/** For screens that show a code: white in both themes, so the page extends the quiet zone. */
export const codePalette: Palette = { ...lightPalette, background: '#FFFFFF' };

/** The same in both themes. */
export const fixedColors = {
  primary: { foreground: '#04241C', background: '#10B981' },
  destructive: { foreground: '#FFFFFF', background: '#B91C1C' },
  bib: { foreground: '#0A1A14', background: '#FAFAF7' },
  qrCode: { foreground: '#000000', background: '#FFFFFF' },
  brandAccent: '#F97316',
  panelText: '#FAFAF7',
  panelLabel: '#ADB5B0',
  panelAccent: '#34D399',
  panelDivider: '#FFFFFF24',
  cameraScrim: '#030806A6',
  cameraControlOutline: '#FFFFFF3D',
  backdrop: '#000000A6',
  transparent: 'transparent',
} as const;

/** Scanner banners, the same in both themes. `frame` colours the viewfinder's corners. */
export const bannerColors: Record<Tone, ColorPair & { frame: string }> = {
  success: { ...fixedColors.primary, frame: '#34D399' },
  info: { foreground: '#062B40', background: '#7DD3FC', frame: '#7DD3FC' },
  warning: { foreground: '#33240A', background: '#FBBF24', frame: '#FBBF24' },
  error: { ...fixedColors.destructive, frame: '#F87171' },
};
