import { filesOf, type Media } from '@/domain/media/media';

import type { Writer } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { queue, type Runner } from '../errands/errand';
import { removeUnlessHeld } from '../trust/moderation/heldFiles';

/** A foreign address would tell its host who is looking, or let one rider delete another's file. */
export function requireOwnMedia({ vault }: Server, uid: string, media: readonly Media[]): void {
  if (!filesOf(media).every((url) => vault.isUploadOf(uid, url))) throw refusal('foreign_media');
}

/** Removes the files that a change leaves unused. */
export function dropMedia(
  server: Server,
  writer: Writer,
  before: readonly Media[],
  after: readonly Media[] = [],
): void {
  const kept = filesOf(after);
  const urls = filesOf(before).filter((url) => !kept.includes(url));
  if (urls.length > 0) queue(server, writer, 'removeFiles', { urls });
}

export const removeFiles: Runner<'removeFiles'> = async (server, { urls }) => {
  await Promise.all(urls.map((url) => removeUnlessHeld(server, url)));
};

/** What the address of each of a rider's uploads begins with. The permit is never handed out. */
export async function folderUrlOf({ vault }: Server, riderId: string): Promise<string> {
  const { url } = await vault.permit(riderId, { id: 'any', kind: 'image', bytes: 1 });
  return url.slice(0, url.lastIndexOf('/') + 1);
}
