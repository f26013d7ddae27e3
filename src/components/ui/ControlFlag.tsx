import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATHS } from '../../theme/artwork';
import { fixedColors, lightPalette } from '../../theme/palettes';

/** The logo. It resembles a QR finder pattern, so it never appears beside a code. */
export function ControlFlag({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-1 -1 66 66">
      <Path
        d={LOGO_PATHS.field}
        fill={fixedColors.bib.background}
        stroke={lightPalette.outline}
        strokeWidth={2}
      />
      <Path d={LOGO_PATHS.flag} fill={fixedColors.brandAccent} />
      <Path d={LOGO_PATHS.finder} fill={fixedColors.bib.foreground} fillRule="evenodd" />
    </Svg>
  );
}
