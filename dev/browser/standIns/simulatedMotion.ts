import type { MotionSensor } from '@/lib/ports/MotionSensor';

import type { PhoneStore } from '../simulator/phoneStore';

const SAMPLE_EVERY_MS = 100;
const SHAKE_G = { riding: 0.3, waiting: 0.002, standing: 0.002 } as const;

export function simulatedMotion(phone: PhoneStore): MotionSensor {
  return {
    watch(listener) {
      let direction = 1;
      const timer = setInterval(() => {
        direction = -direction;
        listener(1 + direction * SHAKE_G[phone.getState().activity]);
      }, SAMPLE_EVERY_MS);
      return () => clearInterval(timer);
    },
  };
}
