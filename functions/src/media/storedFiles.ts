import type { CheckedInput } from '@/domain/callables';
import { idSchema } from '@/domain/id';
import type { MediaKind } from '@/domain/media/media';

/** An upload must begin within this time. It may then take as long as it needs. */
export const PERMIT_LIFE_S = 600;

/** Each file has an id of its own, so an address keeps its content. */
export const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';

/** The server picks the type, so that no upload is ever served as a page or a script. */
const FORMATS: Record<MediaKind, { ending: string; type: string }> = {
  image: { ending: 'jpg', type: 'image/jpeg' },
  video: { ending: 'mp4', type: 'video/mp4' },
};

export const folderOf = (riderId: string): string => `${idSchema.parse(riderId)}/`;

/** Where a rider's file goes, and the headers that it is sent and served with. */
export function placeFor(
  riderId: string,
  { id, kind }: Omit<CheckedInput<'signUpload'>, 'bytes'>,
): { key: string; headers: { 'Content-Type': string; 'Cache-Control': string } } {
  const { ending, type } = FORMATS[kind];
  return {
    key: `${folderOf(riderId)}${idSchema.parse(id)}.${ending}`,
    headers: { 'Content-Type': type, 'Cache-Control': CACHE_FOR_GOOD },
  };
}

/** Null unless the address is, letter for letter, `baseUrl` and a key that `placeFor` gives. */
export function keyAt(baseUrl: string, url: string): string | null {
  if (!url.startsWith(`${baseUrl}/`)) return null;
  const key = url.slice(baseUrl.length + 1);
  const [, riderId, id, ending] = /^([^/]+)\/([^.]+)\.(\w+)$/.exec(key) ?? [];
  const isKey =
    [riderId, id].every((part) => idSchema.safeParse(part).success) &&
    Object.values(FORMATS).some((format) => format.ending === ending);
  return isKey ? key : null;
}

export function isInFolder(baseUrl: string, riderId: string, url: string): boolean {
  return keyAt(baseUrl, url)?.startsWith(folderOf(riderId)) ?? false;
}

export const uploaderOf = (url: string): string | undefined => url.split('/').at(-2);
