import { encode } from 'blurhash';

import { BLUR_DETAIL } from '@/domain/media/blur';
import { BLUR_SOURCE_PX, expoDarkroom } from '@/lib/adapters/media/expoDarkroom';
import type { Darkroom } from '@/lib/ports/Darkroom';

import { blobAt } from './browserFiles';

function draw(source: CanvasImageSource, width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(source, 0, 0, width, height);
  return context;
}

function firstFrameOf(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // Only after a seek is the frame sure to be there for drawing.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(video.error?.message));
    Object.assign(video, { muted: true, preload: 'auto', src: uri });
  });
}

/** Photos take the phone's own path. Expo has no frames or blur hashes for browsers. */
export const browserDarkroom: Darkroom = {
  openPhoto: expoDarkroom.openPhoto,
  async openFirstFrame(videoUri) {
    const video = await firstFrameOf(videoUri);
    const { canvas } = draw(video, video.videoWidth, video.videoHeight);
    const uri = URL.createObjectURL(await canvas.convertToBlob());
    return expoDarkroom.openPhoto(uri).finally(() => URL.revokeObjectURL(uri));
  },
  async blurHashOf(uri) {
    const side = BLUR_SOURCE_PX;
    const tiny = draw(await createImageBitmap(await blobAt(uri)), side, side);
    return encode(tiny.getImageData(0, 0, side, side).data, side, side, ...BLUR_DETAIL);
  },
};
