import { withoutHandle } from '@/domain/trust/withoutHandle';

import { collection, readAll } from '../../core/documents';
import { changeEach, traces } from './step';

/** A report on someone else stays, without the leaver's handle, line, files and id. */
export const unnameInReports = changeEach(
  traces('reportsNaming'),
  async ({ server: { db, vault }, leaver: { riderId, handle }, transaction, ref, stored }) => {
    const caseRef = collection(db, 'cases').doc(stored.caseId);
    const [parent] = await readAll(transaction, caseRef);
    const stays = (url: string): boolean => !vault.isUploadOf(riderId, url);
    // That of a direct message holds both riders' ids.
    const targetId = stored.targetId.replace(riderId, 'deleted');

    const { text, media, track } = stored.exhibit;
    transaction.update(ref, {
      targetId,
      namedIds: stored.namedIds.filter((id) => id !== riderId),
      'exhibit.text': withoutHandle(text, handle),
      'exhibit.media': media.filter(({ url }) => stays(url)),
      'exhibit.track': track?.cutFor === riderId ? null : track,
    });
    if (!parent) return;
    transaction.update(caseRef, {
      targetId,
      heldFiles: parent.heldFiles.filter(stays),
      droppedFiles: parent.droppedFiles.filter(stays),
    });
  },
  // Several may belong to one case.
  1,
);
