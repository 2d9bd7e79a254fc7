import type { Passkeys } from '@/lib/ports/Passkeys';

export const systemPasskeys: Passkeys = {};
