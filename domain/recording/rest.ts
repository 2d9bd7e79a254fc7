import { SECOND_MS } from '../time';

/** A phone lying still varies by about 0.005 g; small wheels on any road shake it far more. */
const JOLT_G = 0.03;
const CALM_MS = 3 * SECOND_MS;
const SILENT_MS = 1.5 * SECOND_MS;

interface RestDetector {
  feel(at: number, g: number): void;
  /** False whenever the sensor was silent, as it is in the background. */
  wasAtRest(at: number): boolean;
}

export function createRestDetector(): RestDetector {
  let calm = { from: Infinity, to: -Infinity, g: 0 };
  return {
    feel(at, g) {
      const unbroken = at - calm.to <= SILENT_MS && Math.abs(g - calm.g) < JOLT_G;
      calm = unbroken ? { ...calm, to: at } : { from: at, to: at, g };
    },
    wasAtRest: (at) => at - calm.from >= CALM_MS && at - calm.to <= SILENT_MS,
  };
}
