import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Media } from '@/domain/media/media';
import type { TrackSource } from '@/domain/routes/route';
import { HOUR_MS } from '@/domain/time';
import { collection } from '@/functions/src/core/documents';

import { CAST } from '../../riders/cast';
import { pastRide } from '../../riders/pastRides';
import type { RestAccount } from '../../riders/RestAccount';
import type { Sample, Stage } from '../stage';
import { uploadFile, uploadPicture } from '../upload';
import { CLIP } from './clip';
import { type SamplePost, SCRIPT } from './script';

const FAN_OUT = { looks: 200, everyMs: 50 };

export const postIdOf = ({ name }: SamplePost): string => `sample-${name}`;

async function mediaOf(author: RestAccount, { photos = [], clip }: SamplePost): Promise<Media[]> {
  if (clip) {
    const widths = { full: CLIP.width, card: CLIP.width };
    const poster = await uploadPicture(author, { ...CLIP.frameAt(0), alt: clip }, widths);
    return [
      {
        ...poster,
        kind: 'video',
        url: await uploadFile(author, 'video', await readFile(CLIP.file)),
      },
    ];
  }
  const media = [];
  for (const photo of photos)
    media.push(await uploadPicture(author, photo, { full: 1440, card: 960 }));
  return media;
}

async function trackOf(
  author: RestAccount,
  { by, track }: SamplePost,
): Promise<TrackSource | null> {
  if (!track) return null;
  const upload = pastRide(
    CAST.find(({ handle }) => handle === by)!,
    0,
  );
  await author.call('submitRide', upload);
  const ride = { kind: 'ride', id: upload.id } as const;
  if (track === 'ride') return ride;
  const { route } = await author.call('saveRoute', { from: ride, name: track.route });
  return { kind: 'route', id: route.id };
}

async function backdate({ db }: Stage, postId: string, createdAt: number): Promise<void> {
  await collection(db, 'posts').doc(postId).update({ createdAt });
  // A fan-out that has begun still writes entries with the first date.
  const fanOut = collection(db, 'errands').where('task.postId', '==', postId);
  for (let look = 0; look < FAN_OUT.looks && !(await fanOut.get()).empty; look++) {
    await sleep(FAN_OUT.everyMs);
  }
  const { docs } = await collection(db, 'timelines').where('postId', '==', postId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ createdAt })));
}

export const POSTS: readonly Sample[] = SCRIPT.map((post) => ({
  id: `post-${post.name}`,
  async make(stage) {
    const { by, text, audience = 'everyone', hoursAgo } = post;
    const author = stage.as(by);
    const media = await mediaOf(author, post);
    const track = await trackOf(author, post);
    await author.call('publishPost', { id: postIdOf(post), text, media, track, audience });
    await backdate(stage, postIdOf(post), Math.round(Date.now() - hoursAgo * HOUR_MS));
  },
}));
