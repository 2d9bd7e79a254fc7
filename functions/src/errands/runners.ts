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
  push,
};
