import type { PowerState } from '@/lib/ports/PowerState';

import type { PhoneStore } from '../simulator/phoneStore';

export const simulatedPower = (_: PhoneStore): PowerState => ({});
