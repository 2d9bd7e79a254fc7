import type { WORLD_INPUTS } from '@/domain/world/callables';

import type { Handlers } from '../core/callable';
import { submitExploration } from './exploring';

export const WORLD_HANDLERS: Pick<Handlers, keyof typeof WORLD_INPUTS> = {
  submitExploration: [submitExploration, 'often'],
};
