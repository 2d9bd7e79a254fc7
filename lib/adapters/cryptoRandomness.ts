import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Randomness } from '@/lib/ports/Randomness';

export const cryptoRandomness: Randomness = {
  id: () => randomUUID(),
  fraction: () => new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0) / 2 ** 32,
};
