import { expireCall } from '../chat/calls';
import { clearChat } from '../chat/messages';
import { clearClan, sumClanWeek, syncClanHomes } from '../clans/errands';
import { creditOldRides } from '../rides/credit';
import { exploreRide, rebuildWorld } from '../world/exploring';
import { clearComment, clearPost } from '../feed/clearing';
import { fanOut, syncHome } from '../feed/timelines';
import { push } from '../inbox/push';
import { removeFiles } from '../media/ownMedia';
import { recutLines } from '../privacy/recutLines';
import type { ErrandKind, Runner } from './errand';

export const RUNNERS: { [Kind in ErrandKind]: Runner<Kind> } = {
  fanOut,
  syncHome,
  clearPost,
  clearComment,
  recutLines,
  removeFiles,
  creditOldRides,
  exploreRide,
  rebuildWorld,
  expireCall,
  clearChat,
  sumClanWeek,
  syncClanHomes,
  clearClan,
  push,
};
