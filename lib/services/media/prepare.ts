import { MEDIA_LIMITS } from '@/domain/media/limits';
import type { Media } from '@/domain/media/media';
import {
  cardBudgetBytes,
  cardPrint,
  fullPrint,
  lighterCardPrints,
  type Shape,
  type Size,
} from '@/domain/media/prints';
import { type OpenFile, UnreadableVideo } from '@/domain/media/video/boxes';
import { readMovie } from '@/domain/media/video/movie';
import { stripMovie } from '@/domain/media/video/strip';
import type { Negative } from '@/lib/ports/Darkroom';
import type { PickedFile } from '@/lib/ports/MediaPicker';
import { reportError } from '@/lib/utils/reportError';

import type { Device } from '../Services';
import type { MediaFolder } from './folder';

export type Problem = 'photoTooLarge' | 'videoTooLarge' | 'videoTooLong' | 'unreadable' | 'noRoom';

class Refused extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem);
    this.problem = problem;
  }
}

const unreadable = (): Promise<never> => Promise.reject(new Refused('unreadable'));

function problemOf(error: unknown): Problem {
  if (error instanceof Refused) return error.problem;
  if (error instanceof UnreadableVideo) return 'unreadable';
  // The file was read, so it is the writing that failed.
  reportError(error);
  return 'noRoom';
}

async function checkAndStrip(file: OpenFile): Promise<Size> {
  const movie = await readMovie(file);
  // Cameras and trimmers that stop at the limit run a few frames over it.
  if (Math.round(movie.seconds) > MEDIA_LIMITS.longestVideoS) throw new Refused('videoTooLong');
  await stripMovie(file, movie);
  return movie;
}

/** Makes of a picked file what may leave the phone: upright, sized, and without a location. */
export function createPreparer(
  folder: MediaFolder,
  { files, darkroom }: Pick<Device, 'files' | 'darkroom'>,
): (picked: PickedFile, shape: Shape) => Promise<Media | Problem> {
  async function cardOf(negative: Negative, shape: Shape, originalBytes: number) {
    let uri = await negative.print(cardPrint(negative, shape));
    for (const lighter of lighterCardPrints(negative, shape)) {
      if ((await files.bytesAt(uri)) <= cardBudgetBytes(originalBytes)) break;
      await files.dropCached(uri);
      uri = await negative.print(lighter);
    }
    const blur = (await darkroom.blurHashOf(uri).catch(reportError)) ?? '';
    return { cardUrl: await folder.keep(uri, 'image'), blur, alt: '' };
  }

  async function photoOf(uri: string, bytes: number, shape: Shape): Promise<Media> {
    if (bytes > MEDIA_LIMITS.largestPhotoBytes) throw new Refused('photoTooLarge');
    const negative = await darkroom.openPhoto(uri).catch(unreadable);
    try {
      const full = fullPrint(negative, shape);
      const url = await folder.keep(await negative.print(full), 'image');
      const card = await cardOf(negative, shape, bytes);
      return { kind: 'image', url, w: full.w, h: full.h, ...card };
    } finally {
      negative.release();
    }
  }

  async function videoOf(uri: string, bytes: number): Promise<Media> {
    if (bytes > MEDIA_LIMITS.largestVideoBytes) throw new Refused('videoTooLarge');
    const url = await folder.keep(uri, 'video');
    const { w, h } = await folder.edit(url, checkAndStrip);
    // Taken from the stripped file, which proves that it still plays.
    const frame = await darkroom.openFirstFrame(folder.uriOf(url)).catch(unreadable);
    try {
      return { kind: 'video', url, w, h, ...(await cardOf(frame, 'whole', bytes)) };
    } finally {
      frame.release();
    }
  }

  return async ({ kind, uri }, shape) => {
    try {
      const bytes = await files.bytesAt(uri).catch(unreadable);
      return await (kind === 'video' ? videoOf(uri, bytes) : photoOf(uri, bytes, shape));
    } catch (error) {
      return problemOf(error);
    } finally {
      await files.dropCached(uri).catch(reportError);
    }
  };
}
