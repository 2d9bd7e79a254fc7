import type { ACCOUNT_INPUTS } from '@/domain/account/callables';

import type { Handlers } from '../core/callable';

export const ACCOUNT_HANDLERS: Pick<Handlers, keyof typeof ACCOUNT_INPUTS> = {};
