const WIDTH = 640;
const HEIGHT = 360;
const HORIZON_Y = 190;
const FOCAL_LENGTH = 420;
const CAMERA_HEIGHT_M = 1.4;
const NEAREST_M = 2;
const FARTHEST_M = 150;
/** The scene repeats after this distance. */
const PERIOD_M = 24;

/** Projects a point `rightM` beside the camera, `aheadM` before it and `upM` above the road. */
function projectPoint(rightM: number, aheadM: number, upM = 0): string {
  const scale = FOCAL_LENGTH / Math.max(aheadM, NEAREST_M);
  return `${WIDTH / 2 + rightM * scale},${HORIZON_Y + (CAMERA_HEIGHT_M - upM) * scale}`;
}

function drawStrip(color: string, leftM: number, rightM: number, nearM = 0, farM = 5000): string {
  const points = [
    projectPoint(leftM, nearM),
    projectPoint(rightM, nearM),
    projectPoint(rightM, farM),
    projectPoint(leftM, farM),
  ];
  return `<polygon fill="${color}" points="${points.join(' ')}"/>`;
}

/** Draws a `shape` in metres, with its origin on the ground. */
function drawUpright(shape: string, rightM: number, aheadM: number): string {
  const transform = `translate(${projectPoint(rightM, aheadM)}) scale(${FOCAL_LENGTH / aheadM})`;
  return `<g transform="${transform}" opacity="${1 - (aheadM / FARTHEST_M) ** 2}">${shape}</g>`;
}

const PALM_LEAVES = [-165, -125, -90, -55, -15, 20, 160].map(
  angle =>
    `<path fill="#2F7D4B" transform="translate(.3,-5) rotate(${angle})" d="M0 0Q1-.6 2.1 0Q1 .15 0 0"/>`,
);
const PALM = `<path fill="#8A6B4A" d="M-.18 0Q-.1-3 .22-5h.16Q.12-3 .18 0"/>${PALM_LEAVES.join('')}`;
const POST = '<rect fill="#F4F6F8" x="-.05" y="-.8" width=".1" height=".8"/>';

const BACKGROUND = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#3F95E8"/><stop offset="1" stop-color="#D6EDFB"/>
  </linearGradient>
  <rect width="${WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
  <g fill="#FFF" opacity=".9">
    <rect x="70" y="78" width="130" height="24" rx="12"/>
    <circle cx="118" cy="78" r="20"/><circle cx="152" cy="80" r="15"/>
    <rect x="250" y="128" width="70" height="13" rx="6.5"/><circle cx="280" cy="128" r="11"/>
  </g>
  <path fill="#7FB59A" d="M330 190Q420 150 490 166T640 140V190"/>
  <rect y="${HORIZON_Y}" width="${WIDTH}" height="${HEIGHT}" fill="#5E9B5F"/>
  ${drawStrip('#1CA9C4', -9000, -16)}${drawStrip('#5FD3D6', -16, -10)}
  ${drawStrip('#F1E4C0', -10, -3)}${drawStrip('#4B515C', -3, 6)}
  ${drawStrip('#F4F6F8', -2, -1.87)}${drawStrip('#F4F6F8', 5.2, 5.33)}`;

/** A coast road from the left lane, as SVG. `progress` from 0 to 1 is one seamless loop. */
export function drawRoadScene(progress: number): string {
  const listDistances = (spacingM: number): number[] =>
    Array.from({length: FARTHEST_M / spacingM + PERIOD_M}, (_, index) => index * spacingM)
      .map(distanceM => distanceM - progress * PERIOD_M)
      .filter(distanceM => distanceM < FARTHEST_M)
      .reverse();
  const isVisible = (distanceM: number): boolean => distanceM > NEAREST_M;
  const shapes = [
    ...listDistances(8).map(nearM => drawStrip('#F4F6F8', 1.55, 1.7, nearM, nearM + 4)),
    ...listDistances(4)
      .filter(isVisible)
      .map(aheadM => drawUpright(POST, -3.1, aheadM)),
    ...listDistances(12)
      .filter(isVisible)
      .map(aheadM => drawUpright(PALM, 8, aheadM)),
  ];
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"`;
  return `<svg ${attributes}>${BACKGROUND}${shapes.join('')}</svg>`;
}
