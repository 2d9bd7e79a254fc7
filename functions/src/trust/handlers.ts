import type { TRUST_INPUTS } from '@/domain/trust/callables';

import type { Handlers } from '../core/callable';
import { deleteAccount, isAccountGone } from './deletion/deleteAccount';
import { decideCase, hideRider } from './moderation/decide';
import { readCases, readDecisions, readFeedback } from './moderation/reading';
import { saveArea } from './saveArea';

export const TRUST_HANDLERS: Pick<Handlers, keyof typeof TRUST_INPUTS> = {
  readCases: [readCases, 'unpaced'],
  readDecisions: [readDecisions, 'unpaced'],
  readFeedback: [readFeedback, 'unpaced'],
  decideCase: [decideCase, 'often'],
  hideRider: [hideRider, 'often'],
  deleteAccount: [deleteAccount, 'unpaced'],
  isAccountGone: [isAccountGone, 'unpaced'],
  saveArea: [saveArea, 'often'],
};
