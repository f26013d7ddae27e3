/** SVG paths of the logo, a control flag with a QR finder mark, in a 64 × 64 view box. */
export const LOGO_PATHS = {
  field: 'M14 0h36a14 14 0 0 1 14 14v36a14 14 0 0 1-14 14H14A14 14 0 0 1 0 50V14A14 14 0 0 1 14 0z',
  flag: 'M59.9 4.1A14 14 0 0 1 64 14v36a14 14 0 0 1-14 14H14a14 14 0 0 1-9.9-4.1z',
  /** Drawn with `fill-rule="evenodd"`. */
  finder:
    'M23 13h18a10 10 0 0 1 10 10v18a10 10 0 0 1-10 10H23a10 10 0 0 1-10-10V23a10 10 0 0 1 10-10z' +
    'M23 19a4 4 0 0 0-4 4v18a4 4 0 0 0 4 4h18a4 4 0 0 0 4-4V23a4 4 0 0 0-4-4z' +
    'M29 26h6a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3h-6a3 3 0 0 1-3-3v-6a3 3 0 0 1 3-3z',
} as const;

const RING_COUNT = 24;
const POINTS_PER_RING = 64;
const MAJOR_RING_INTERVAL = 4;
const CONTOUR_CENTER = { x: 290, y: 150 };

const ringPaths = Array.from({ length: RING_COUNT }, (_, index) => buildRingPath(index + 1));

/** SVG paths of contour lines around one centre, in a 360 × 450 view box. */
export const CONTOUR_PATHS = {
  minor: ringPaths.filter((_, index) => index % MAJOR_RING_INTERVAL !== 0).join(''),
  major: ringPaths.filter((_, index) => index % MAJOR_RING_INTERVAL === 0).join(''),
} as const;

/** A circle distorted by three harmonics, whose phase shifts slowly from ring to ring. */
function buildRingPath(ringNumber: number): string {
  const points = Array.from({ length: POINTS_PER_RING }, (_, index) => {
    const angle = (2 * Math.PI * index) / POINTS_PER_RING;
    const distortion =
      0.12 * Math.sin(2 * angle + 1 + ringNumber * 0.1) +
      0.08 * Math.sin(3 * angle + 4 - ringNumber * 0.12) +
      0.03 * Math.sin(5 * angle + ringNumber * 0.2);
    const distance = ringNumber * 17 * (1 + distortion);
    const x = CONTOUR_CENTER.x + distance * Math.cos(angle);
    const y = CONTOUR_CENTER.y + distance * Math.sin(angle) * 0.9;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}
