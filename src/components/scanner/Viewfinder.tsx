import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { fixedColors } from '../../theme/palettes';

const CORNER_RADIUS = 26;
const CORNER_SEGMENT_LENGTH = 30;

interface ViewfinderBounds {
  left: number;
  top: number;
  size: number;
}

export function useViewfinderBounds(): ViewfinderBounds {
  const { width, height } = useSafeAreaFrame();
  const size = Math.round(Math.min(width * 0.7, height * 0.34));
  return { left: (width - size) / 2, top: Math.round(height * 0.19), size };
}

/** Dims the camera image outside a square and marks the square's corners in `color`. */
export const Viewfinder = memo(function Viewfinder({ color }: { color: string }): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const corners = buildCornerPaths(useViewfinderBounds());
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0Z M${corners.join('L')}Z`}
          fill={fixedColors.cameraScrim}
          fillRule="evenodd"
        />
        <Path
          d={`M${corners.join('M')}`}
          fill="none"
          stroke={color}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

/** One path fragment per corner, clockwise from the top left. Each starts with its first point. */
function buildCornerPaths({ left, top, size }: ViewfinderBounds): string[] {
  const [r, length] = [CORNER_RADIUS, CORNER_SEGMENT_LENGTH];
  const [right, bottom] = [left + size, top + size];
  const arc = `a${r} ${r} 0 0 1`;
  return [
    `${left} ${top + r + length}v${-length}${arc} ${r} ${-r}h${length}`,
    `${right - r - length} ${top}h${length}${arc} ${r} ${r}v${length}`,
    `${right} ${bottom - r - length}v${length}${arc} ${-r} ${r}h${-length}`,
    `${left + r + length} ${bottom}h${-length}${arc} ${-r} ${-r}v${-length}`,
  ];
}
