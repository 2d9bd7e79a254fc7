import type { TRUST_INPUTS } from '@/domain/trust/callables';

import type { Handlers } from '../core/callable';

export const TRUST_HANDLERS: Pick<Handlers, keyof typeof TRUST_INPUTS> = {};
