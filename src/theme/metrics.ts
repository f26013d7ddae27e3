export const spacing = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 20, xl: 24 } as const;

export const radius = { bib: 10, card: 16, panel: 24, banner: 28, pill: 999 } as const;

export const targetSize = { minimum: 48, button: 56, mainAction: 76 } as const;
