/** The artwork's own units. The skyline stands on its lower edge. */
export const SKYLINE_WIDTH = 390;
export const SKYLINE_HEIGHT = 190;

type Building = readonly [width: number, height: number];

interface SkylineLayer {
  outlinePath: string;
  brightWindowsPath: string;
  dimWindowsPath: string;
}

const WINDOW_PITCH = { x: 8, y: 11 };

/** A fixed hash in place of a random number, so that every render draws the same city. */
function hashPosition(x: number, y: number): number {
  return (Math.imul(x * 7919 + y * y * 31 + x * x * y, 0x9e3779b1) >>> 16) % 100;
}

function buildLayer(buildings: Building[]): SkylineLayer {
  const layer = { outlinePath: `M0 ${SKYLINE_HEIGHT}`, brightWindowsPath: '', dimWindowsPath: '' };
  let left = 0;
  for (const [width, height] of buildings) {
    const top = SKYLINE_HEIGHT - height;
    layer.outlinePath += `V${top}h${width}`;
    for (let x = left + 6; x < left + width - 6; x += WINDOW_PITCH.x) {
      for (let y = top + 8; y < SKYLINE_HEIGHT - 8; y += WINDOW_PITCH.y) {
        const percentile = hashPosition(x, y);
        const windowPath = `M${x} ${y}h3v4h-3z`;
        if (percentile < 11) layer.brightWindowsPath += windowPath;
        else if (percentile < 30) layer.dimWindowsPath += windowPath;
      }
    }
    left += width;
  }
  return { ...layer, outlinePath: `${layer.outlinePath}V${SKYLINE_HEIGHT}z` };
}

export const FAR_SKYLINE = buildLayer([
  [22, 132],
  [30, 104],
  [38, 146],
  [30, 112],
  [38, 96],
  [30, 138],
  [38, 178],
  [30, 100],
  [30, 122],
  [36, 108],
  [30, 150],
  [38, 170],
]);

export const NEAR_SKYLINE = buildLayer([
  [38, 84],
  [30, 108],
  [46, 72],
  [30, 90],
  [38, 62],
  [46, 96],
  [38, 58],
  [46, 78],
  [32, 64],
  [46, 114],
]);
