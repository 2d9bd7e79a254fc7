import type { CLAN_INPUTS } from '@/domain/clans/callables';

import type { Handlers } from '../core/callable';
import { handOverClan, saveClan } from './leading';
import { dropMember, proposeMember } from './membership';

export const CLAN_HANDLERS: Pick<Handlers, keyof typeof CLAN_INPUTS> = {
  saveClan: [saveClan, 'seldom'],
  proposeMember: [proposeMember, 'seldom'],
  dropMember: [dropMember, 'often'],
  handOverClan: [handOverClan, 'seldom'],
};
