import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import { BLUR_DETAIL } from '@/domain/media/blur';
import { SECOND_MS } from '@/domain/time';
import type { Darkroom, Negative } from '@/lib/ports/Darkroom';

/** Hashing visits every pixel a dozen times, and a blur needs few. */
export const BLUR_SOURCE_PX = 32;
const LONGEST_LOAD_MS = 20 * SECOND_MS;

const rendered = (context: ImageManipulatorContext): Promise<ImageRef> =>
  context.renderAsync().finally(() => context.release());

/** Loading turns the pixels upright, and saving writes them without the original's tags. */
async function openPicture(source: string | VideoThumbnail): Promise<Negative> {
  const upright = await rendered(ImageManipulator.manipulate(source));
  return {
    w: upright.width,
    h: upright.height,
    release: () => upright.release(),
    async print({ crop, w, h, quality }) {
      const context = ImageManipulator.manipulate(upright);
      if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.w, height: crop.h });
      const sized = await rendered(context.resize({ width: w, height: h }));
      try {
        return (await sized.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      } finally {
        sized.release();
      }
    },
  };
}

/** Until then, iOS answers a request for frames with an empty list. */
function untilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => settle('error'), LONGEST_LOAD_MS);
    const changes = player.addListener('statusChange', ({ status }) => settle(status));
    function settle(status: VideoPlayer['status']): void {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      changes.remove();
      if (status === 'error') reject(new Error('The video does not play'));
      else resolve();
    }
    settle(player.status);
  });
}

export const expoDarkroom: Darkroom = {
  openPhoto: openPicture,
  async openFirstFrame(videoUri) {
    const player = createVideoPlayer(videoUri);
    try {
      await untilLoaded(player);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) throw new Error('The video has no frame');
      return await openPicture(frame).finally(() => frame.release());
    } finally {
      player.release();
    }
  },
  async blurHashOf(uri) {
    const tiny = await Image.loadAsync(uri, {
      maxWidth: BLUR_SOURCE_PX,
      maxHeight: BLUR_SOURCE_PX,
    });
    try {
      return (await Image.generateBlurhashAsync(tiny, BLUR_DETAIL)) ?? '';
    } finally {
      tiny.release();
    }
  },
};
