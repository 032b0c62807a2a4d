import { curveBasis, curveBasisClosed, line, lineRadial } from "d3-shape";

const OUTLINE_POINT_COUNT = 24;
const POINTS_PER_WAVELENGTH = 24;
const FULL_TURN = 2 * Math.PI;

/** Returns a closed, slightly uneven circle of at most `radius` around (0, 0). */
export function createPebblePath(radius, phase) {
  const points = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
    const angle = (index / OUTLINE_POINT_COUNT) * FULL_TURN;
    const deviation = 0.02 * Math.sin(3 * angle + phase) + 0.02 * Math.sin(2 * angle - 2 * phase);
    return [angle, radius * (0.96 + deviation)];
  });
  return lineRadial().curve(curveBasisClosed)(points);
}

/**
 * Returns an open path from x = 0 to `width` that repeats every `wavelength` and stays within
 * `amplitude` of `centerY`. `harmonicLevel` (0 to 1) mixes in the second harmonic.
 */
export function createWavePath({
  width,
  wavelength,
  amplitude,
  centerY,
  phase,
  harmonicLevel = 0.2,
}) {
  const segmentCount = Math.ceil((width / wavelength) * POINTS_PER_WAVELENGTH);
  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const x = (index / segmentCount) * width;
    const angle = (x / wavelength) * FULL_TURN + phase;
    const level =
      (1 - harmonicLevel) * Math.sin(angle) + harmonicLevel * Math.sin(2 * angle + phase);
    return [x, centerY - amplitude * level];
  });
  return line().curve(curveBasis)(points);
}
