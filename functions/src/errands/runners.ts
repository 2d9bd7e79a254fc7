import { expireCall } from '../chat/calls';
import { clearChat } from '../chat/messages';
import { clearClan, sumClanWeek, syncClanHomes } from '../clans/errands';
import { clearComment, clearPost, unlistPost } from '../feed/clearing';
import { fanOut, syncHome } from '../feed/timelines';
import { retractNews } from '../inbox/notify';
import { push } from '../inbox/push';
import { removeFiles } from '../media/ownMedia';
import { closeMeetupRoute, recutLines } from '../privacy/recutLines';
import { creditOldRides } from '../rides/credit';
import { partRiders } from '../social/partRiders';
import { purgeRider } from '../trust/deletion/purge';
import { veilRider } from '../trust/moderation/veilRider';
import { reportWords } from '../trust/moderation/wordList';
import { fileOldReports } from '../trust/moderation/fileOldReports';
import { exploreRide } from '../world/exploring';
import { rebuildWorld } from '../world/rebuilding';
import type { ErrandKind, Runner } from './errand';

export const RUNNERS: { [Kind in ErrandKind]: Runner<Kind> } = {
  fanOut,
  syncHome,
  clearPost,
  unlistPost,
  clearComment,
  recutLines,
  closeMeetupRoute,
  partRiders,
  removeFiles,
  fileOldReports,
  creditOldRides,
  exploreRide,
  rebuildWorld,
  expireCall,
  clearChat,
  sumClanWeek,
  syncClanHomes,
  clearClan,
  push,
  retractNews,
  reportWords,
  veilRider,
  purgeRider,
};
