import { PLACE, sampleMovie } from '@/domain/media/__tests__/sampleMovie';
import { MEDIA_LIMITS } from '@/domain/media/limits';
import type { Media } from '@/domain/media/media';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { STALL_MS } from '@/lib/adapters/media/bucketStore';
import { ApiError } from '@/lib/api/errors';
import type { PickedFile } from '@/lib/ports/MediaPicker';
import { clearLine } from '@/test/support/phone';
import { type Line, never } from '@/test/support/phoneServer';

import { TIDY_AFTER_MS } from '../media/shelf';
import { failing, newPhone, open, parcels, phone, sent, takeReportedErrors, wait } from './story';

const photos = (...widths: number[]) => widths.map((w) => phone.files.addPhoto({ w, h: 100 }));
const video = (seconds: number) =>
  phone.files.addPicked('video', `${seconds}.mov`, sampleMovie({ seconds }));
const draft = () => phone.session.composer.draft;
const posts = () => [...phone.server().posts.values()];
const counts = () => ({ kept: phone.files.documents.size, stored: phone.server().files.size });
const tidied = () => wait(TIDY_AFTER_MS).then(counts);

async function attach(files: PickedFile[]) {
  const { media, refused } = await phone.session.shelf.add(files, 'whole');
  draft().setState({ text: 'Out riding', media });
  return refused;
}

async function post(files: PickedFile[]) {
  await attach(files);
  await phone.session.composer.send();
  await wait();
}

function stallUpload(number: number) {
  let started = 0;
  phone.uplink = async () => (++started === number ? never() : 200);
}

const losingPostReply: Line = async (name, serve) => {
  const reply = serve();
  if (name === 'publishPost') throw new ApiError('unreachable');
  return reply;
};

beforeEach(open);

describe('preparing', () => {
  test('what cannot be posted is refused by name, and the rest stays', async () => {
    const { files } = phone;
    const over = (limit: number) => ({ length: limit + 1 }) as Buffer;
    const refused = await attach([
      files.addPicked('image', 'huge.png', over(MEDIA_LIMITS.largestPhotoBytes)),
      files.addPicked('video', 'huge.mov', over(MEDIA_LIMITS.largestVideoBytes)),
      files.addPicked('image', 'broken.jpg', Buffer.from('?')),
      files.addPicked('video', 'broken.mp4', Buffer.alloc(0)),
      { kind: 'image', name: 'gone.jpg', uri: 'file:///cache/gone' },
      video(61),
      video(60.2),
    ]);
    expect(refused.map(({ name, problem }) => `${name} ${problem}`)).toEqual([
      'huge.png photoTooLarge',
      'huge.mov videoTooLarge',
      'broken.jpg unreadable',
      'broken.mp4 unreadable',
      'gone.jpg unreadable',
      '61.mov videoTooLong',
    ]);
    expect(draft().getState().media).toMatchObject([{ kind: 'video', w: 1280, h: 720 }]);
    expect(await tidied()).toEqual({ kept: 2, stored: 0 });
    expect(files.cache.size).toBe(0);
  });

  test('a full phone is told apart from a bad file', async () => {
    phone.files.full = true;
    expect(await attach(photos(100))).toMatchObject([{ problem: 'noRoom' }]);
    expect(takeReportedErrors()).toEqual(['Error: No space left']);
  });

  test.each([900_000, 2_000_000])(
    'a card is made lighter until it is a tenth of %i bytes',
    async (bytes) => {
      await post([phone.files.addPhoto({ w: 4032, h: 3024 }, bytes)]);
      const [{ cardUrl, w, h }] = posts()[0]!.media as [Media];
      expect({ w, h }).toEqual({ w: 2048, h: 1536 });
      expect(phone.server().files.get(cardUrl)!.length).toBeLessThanOrEqual(bytes / 10);
    },
  );

  test('what was picked while Android had the app closed goes to the control that asked', async () => {
    void phone.session.intake.pick('composer', 'image', 10);
    await wait();
    const picked = photos(100);
    phone.pickedWhileClosed = [...picked];
    await open();
    const [chat, composer] = [jest.fn(), jest.fn()];
    phone.session.intake.receive('chat', chat);
    await wait();
    phone.session.intake.receive('composer', composer);
    await wait();
    expect([chat.mock.calls, composer.mock.calls]).toEqual([[], [[picked]]]);
  });
});

describe('uploading', () => {
  test('after a kill and an update, a post goes on from the file that had stalled', async () => {
    stallUpload(3);
    await post(photos(101, 102, 103));
    phone.setOnline(false);
    phone.files.cache.clear();
    phone.files.root = 'file:///install-2/';
    await open();
    expect(await tidied()).toEqual({ kept: 6, stored: 2 });
    expect(parcels()).toMatchObject([{ kind: 'post', failure: null }]);

    phone.setOnline(true);
    await wait();
    expect(posts().map(({ media }) => media.map(({ w }) => w))).toEqual([[101, 102, 103]]);
    expect(sent('put')).toBe(6);
    expect(await tidied()).toEqual({ kept: 0, stored: 6 });
    expect(phone.storage.keys('/uploads')).toEqual([]);
  });

  test('a kill at any write leaves one whole post, or the draft', async () => {
    for (let write = 1, killed = true; killed; write++) {
      newPhone();
      await open();
      await attach(photos(101, 102));
      phone.fatalWrite = phone.writes + write;
      void phone.session.composer.send();
      await tidied();
      killed = !phone.alive;
      phone.fatalWrite = Infinity;
      await open();
      if (draft().getState().media.length > 0) await phone.session.composer.send();
      await wait();
      expect({ write, ...(await tidied()), posts: posts().length }).toEqual({
        write,
        kept: 0,
        stored: 4,
        posts: 1,
      });
    }
  });

  test('a video that takes five minutes shows its progress, and arrives without its place', async () => {
    phone.uplink = async ({ uri, onSent }) => {
      for (let step = 1; uri.endsWith('.mp4') && step <= 10; step++) {
        await new Promise((resolve) => setTimeout(resolve, 30 * SECOND_MS));
        onSent((phone.files.at(uri).length * step) / 10);
      }
      return 200;
    };
    await post([
      phone.files.addPicked('video', 'a.mov', sampleMovie({ seconds: 59, frames: [2e6] })),
    ]);
    await wait(2.5 * MINUTE_MS);
    expect(Object.values(phone.session.outbox.progress.getState())).toEqual([
      expect.closeTo(0.5, 1),
    ]);
    await wait(2.5 * MINUTE_MS);
    expect([posts().length, sent('signUpload')]).toEqual([1, 2]);
    expect(phone.server().files.get(posts()[0]!.media[0]!.url)!.includes(PLACE)).toBe(false);
  });

  test('a file that vanishes during its upload fails the post for good', async () => {
    phone.uplink = async () => {
      phone.files.documents.clear();
      throw new Error('The file is gone');
    };
    await post(photos(100));
    await wait(TIDY_AFTER_MS);
    expect(parcels()).toMatchObject([{ failure: 'unreadable' }]);
  });

  test('an upload whose bytes stop moving is begun again', async () => {
    stallUpload(1);
    await post(photos(100));
    await wait(STALL_MS - SECOND_MS);
    expect(posts()).toHaveLength(0);
    await wait(5 * SECOND_MS);
    expect(posts()).toHaveLength(1);
  });

  test.each([
    [[403], []],
    [[503, 400], []],
    [[403, 403], ['denied']],
    [[413], ['invalid_input']],
  ])('a bucket that answers %j leaves the failures %j', async (statuses, failures) => {
    phone.uplink = async () => statuses.shift() ?? 200;
    await post(photos(100));
    await wait(MINUTE_MS);
    expect(parcels().map(({ failure }) => failure)).toEqual(failures);
  });

  test('uploaded media passes through', async () => {
    await post(photos(100));
    const { media } = posts()[0]!;
    const sending = { signal: new AbortController().signal, onProgress: jest.fn() };
    expect(await phone.session.shelf.upload(media, sending)).toEqual(media);
    expect(sent('signUpload')).toBe(2);
  });
});

describe('tidying', () => {
  const discard = () => phone.session.outbox.discard(parcels()[0]!);

  test('a post discarded half way is removed from the store once the phone is online', async () => {
    stallUpload(3);
    await post(photos(101, 102));
    phone.setOnline(false);
    await discard();
    expect(await tidied()).toEqual({ kept: 0, stored: 2 });
    await open();
    phone.setOnline(true);
    expect(await tidied()).toEqual({ kept: 0, stored: 0 });
  });

  test('a refused post is removed from the store when it is discarded', async () => {
    phone.line = failing('publishPost', 'not_in_clan');
    await post(photos(100));
    await open();
    await discard();
    expect(await tidied()).toEqual({ kept: 0, stored: 0 });
  });

  test('files stay in the store if a reply was lost, even when a later try is refused', async () => {
    phone.line = losingPostReply;
    await post(photos(100));
    phone.line = failing('publishPost', 'not_active');
    await open();
    expect(parcels()).toMatchObject([{ failure: 'not_active' }]);
    await discard();
    expect(await tidied()).toEqual({ kept: 0, stored: 2 });
  });

  test('a refused post that goes back into the draft is not uploaded again', async () => {
    phone.line = failing('publishPost', 'not_in_clan');
    await post(photos(100));
    draft().setState({ text: 'Again', media: phone.session.outbox.mediaOf(parcels()[0]!) });
    await discard();
    expect(await tidied()).toEqual({ kept: 2, stored: 2 });
    phone.line = clearLine;
    await phone.session.composer.send();
    await wait();
    expect([posts().length, sent('put')]).toEqual([1, 2]);
  });

  test("a form's files last while it is open, and not beyond a kill", async () => {
    const { shelf } = phone.session;
    const { media } = await shelf.add(photos(101, 102), 'square');
    const [letGo] = media.map((one) => shelf.hold([one]));
    expect((await tidied()).kept).toBe(4);
    letGo!();
    expect((await tidied()).kept).toBe(2);
    await open();
    expect((await tidied()).kept).toBe(0);
  });

  test("another rider on the phone neither sends nor deletes the first one's files", async () => {
    phone.setOnline(false);
    await post(photos(100));
    phone.confirmRider('bob');
    await wait(MINUTE_MS);
    phone.setOnline(true);
    expect(await tidied()).toEqual({ kept: 2, stored: 0 });
    phone.confirmRider('ann');
    await wait(MINUTE_MS);
    expect([posts().length, phone.server('bob').files.size]).toEqual([1, 0]);
  });
});
