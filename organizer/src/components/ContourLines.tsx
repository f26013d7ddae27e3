import type { ReactElement } from 'react';

import { CONTOUR_PATHS } from '../../../src/theme/artwork';

/** The background of a `.panel`. */
export function ContourLines(): ReactElement {
  return (
    <svg
      aria-hidden
      className="contours"
      viewBox="-60 20 560 260"
      preserveAspectRatio="xMaxYMid slice"
    >
      <path d={CONTOUR_PATHS.minor} strokeOpacity={0.08} />
      <path d={CONTOUR_PATHS.major} strokeOpacity={0.14} />
    </svg>
  );
}
