import type { PowerState } from '@/lib/ports/PowerState';

export const expoPower: PowerState = {};
