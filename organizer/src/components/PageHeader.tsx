import type { ReactElement, ReactNode } from 'react';

import { LOGO_PATHS } from '../../../src/theme/artwork';
import { fixedColors, lightPalette } from '../../../src/theme/palettes';

export function PageHeader({ children }: { children?: ReactNode }): ReactElement {
  return (
    <header className="page-header">
      <svg aria-hidden width={36} height={36} viewBox="-1 -1 66 66">
        <path
          d={LOGO_PATHS.field}
          fill={fixedColors.bib.background}
          stroke={lightPalette.outline}
          strokeWidth={2}
        />
        <path d={LOGO_PATHS.flag} fill={fixedColors.brandAccent} />
        <path d={LOGO_PATHS.finder} fill={fixedColors.bib.foreground} fillRule="evenodd" />
      </svg>
      <h1>
        Trailstamp <span className="supporting">Organizer</span>
      </h1>
      {children}
    </header>
  );
}
