import { createHash } from 'node:crypto';

import type { Media, MediaKind } from '@/domain/media/media';

import { asJpeg, blurOf, type Picture, render } from '../art/pictures/render';
import type { RestAccount } from '../riders/RestAccount';

export async function uploadFile(
  account: RestAccount,
  kind: MediaKind,
  file: Buffer,
): Promise<string> {
  // Named by its content, since browsers cache an address for good.
  const id = createHash('sha1').update(file).digest('hex');
  const { uploadUrl, headers, url } = await account.call('signUpload', {
    id,
    kind,
    bytes: file.length,
  });
  const { ok, status } = await fetch(uploadUrl, {
    method: 'PUT',
    headers,
    body: new Uint8Array(file),
  });
  if (!ok) throw new Error(`The file server answered ${status}.`);
  return url;
}

export async function uploadPicture(
  account: RestAccount,
  picture: Picture & { alt: string },
  widths: { full: number; card: number },
): Promise<Media> {
  const [full, card, blur] = await Promise.all([
    render(picture, widths.full),
    render(picture, widths.card),
    blurOf(picture),
  ]);
  const url = await uploadFile(account, 'image', asJpeg(full));
  const cardUrl =
    widths.card === widths.full ? url : await uploadFile(account, 'image', asJpeg(card));
  return { kind: 'image', url, cardUrl, w: full.width, h: full.height, blur, alt: picture.alt };
}
