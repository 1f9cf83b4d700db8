const MAX_SKEW_DEGREES = 25;
const STEP_DEGREES = 0.5;
const MIN_GRADIENT = 10;
/** Rows at this distance are compared; it is about the height of a small letter. */
const ROW_OFFSET_PIXELS = 4;
/** Bounds the time spent on the main thread. */
const MAX_POINT_COUNT = 8000;

interface Point {
  x: number;
  y: number;
}

/**
 * Returns the clockwise angle of the text lines in a grayscale image, near 0 or near 90 degrees.
 * At that angle the projection profile alternates most sharply between lines and gaps.
 */
export function estimateLineAngle(pixels: Uint8Array, width: number): number {
  const points = findEdgePoints(pixels, width);
  const diagonalPixels = Math.ceil(Math.hypot(width, pixels.length / width));
  let best = { degrees: 0, sharpness: 0 };
  for (
    let skewDegrees = -MAX_SKEW_DEGREES;
    skewDegrees <= MAX_SKEW_DEGREES;
    skewDegrees += STEP_DEGREES
  ) {
    for (const degrees of [skewDegrees, 90 + skewDegrees]) {
      const sharpness = measureProfileSharpness(points, degrees, diagonalPixels);
      if (sharpness > best.sharpness) best = { degrees, sharpness };
    }
  }
  return best.degrees;
}

/** Selects the pixels with the steepest gradient, so that solid dark areas have no weight. */
function findEdgePoints(pixels: Uint8Array, width: number): Point[] {
  const gradients = pixels.map((level, index) => {
    const horizontalStep = Math.abs(level - (pixels[index + 1] ?? level));
    const verticalStep = Math.abs(level - (pixels[index + width] ?? level));
    const isLastColumn = (index + 1) % width === 0;
    return isLastColumn ? 0 : (horizontalStep + verticalStep) / 2;
  });
  const threshold = Uint8Array.from(gradients).sort().at(-MAX_POINT_COUNT) ?? 0;
  const points: Point[] = [];
  gradients.forEach((gradient, index) => {
    if (gradient > Math.max(threshold, MIN_GRADIENT)) {
      points.push({ x: index % width, y: Math.floor(index / width) });
    }
  });
  return points;
}

function measureProfileSharpness(points: Point[], degrees: number, diagonalPixels: number): number {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const profile = new Uint32Array(2 * diagonalPixels + 1);
  for (const { x, y } of points) {
    const rowIndex = Math.round(diagonalPixels + y * cosine - x * sine);
    profile[rowIndex] = (profile[rowIndex] ?? 0) + 1;
  }
  return profile.reduce(
    (sum, count, index) => sum + (count - (profile[index + ROW_OFFSET_PIXELS] ?? 0)) ** 2,
    0,
  );
}
