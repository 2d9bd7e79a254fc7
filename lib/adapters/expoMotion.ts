import { Accelerometer } from 'expo-sensors';

import type { MotionSensor } from '@/lib/ports/MotionSensor';

const SAMPLE_EVERY_MS = 100;

export const expoMotion: MotionSensor = {
  watch(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_EVERY_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) => listener(Math.hypot(x, y, z)));
    return () => subscription.remove();
  },
};
