import { Camera, type PermissionResponse } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { PLACE, sampleMovie } from '@/domain/media/__tests__/sampleMovie';
import { cardPrint } from '@/domain/media/prints';
import { readMovie } from '@/domain/media/video/movie';
import { stripMovie } from '@/domain/media/video/strip';

import { expoCamera } from '../expoCamera';
import { expoDarkroom } from '../expoDarkroom';
import { expoFiles, putFromDisk } from '../expoFiles';
import { expoPicker } from '../expoPicker';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image', () => ({}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

/** Native objects that have not been released. */
const alive = new Set<object>();

function native<Members extends object>(members: Members) {
  const object = { ...members, release: (): void => void alive.delete(object) };
  alive.add(object);
  return object;
}

const steps = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => native({ width: 300, height: 400, saveAsync }),
};
const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/print.jpg' }));
jest.mocked(ImageManipulator.manipulate).mockImplementation(() => native(steps) as never);

test('a picked video moves to the document folder, and is stripped there in place', async () => {
  const picked = new File(Paths.cache, 'clip.mov');
  picked.write(Uint8Array.from(sampleMovie()));
  const path = 'unsent/ann/clip.mp4';
  expect(await expoFiles.namesIn('unsent/ann')).toEqual([]);

  await expoFiles.keep(picked.uri, path);
  await expoFiles.edit(path, async (file) => stripMovie(file, await readMovie(file)));
  await expoFiles.dropCached(expoFiles.uriOf(path));
  const kept = Buffer.from(await new File(Paths.document, path).bytes());
  expect([kept.length, kept.includes(PLACE)]).toEqual([sampleMovie().length, false]);
  expect(await expoFiles.namesIn('unsent/ann')).toEqual(['clip.mp4']);
  await expect(expoFiles.bytesAt(picked.uri)).rejects.toThrow('no file');

  await expoFiles.remove(path);
  await expoFiles.remove(path);
  expect(await expoFiles.namesIn('unsent/ann')).toEqual([]);
});

test('a file is PUT from disk with the signed headers', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_, options) => {
    options?.onProgress?.({ bytesSent: 5, totalBytes: 9 });
    return { status: 403, body: '', headers: {} };
  });
  const given = { headers: { 'Content-Type': 'video/mp4' }, signal: new AbortController().signal };
  const onSent = jest.fn();
  const uri = expoFiles.uriOf('a.mp4');
  expect(await putFromDisk({ ...given, uri, uploadUrl: 'https://bucket.test/a', onSent })).toBe(
    403,
  );
  expect(upload.mock.lastCall).toMatchObject([
    'https://bucket.test/a',
    { ...given, httpMethod: 'PUT' },
  ]);
  expect(onSent).toHaveBeenCalledWith(5);
});

test('a print is cropped, sized and saved as a JPEG, and its pixels are freed', async () => {
  const negative = await expoDarkroom.openPhoto('file:///cache/a.heic');
  await negative.print(cardPrint(negative, 'square'));
  negative.release();
  expect(steps.crop).toHaveBeenCalledWith({ originX: 0, originY: 50, width: 300, height: 300 });
  expect(steps.resize).toHaveBeenCalledWith({ width: 192, height: 192 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
  expect(alive.size).toBe(0);
});

test.each([
  ['readyToPlay', 'opened'],
  ['error', 'refused'],
])('a poster waits for the player, which is freed after %s', async (status, outcome) => {
  const addListener = jest.fn().mockReturnValue({ remove: jest.fn() });
  const generateThumbnailsAsync = jest.fn(async () => [native({})]);
  jest
    .mocked(createVideoPlayer)
    .mockReturnValue(native({ status: 'loading', addListener, generateThumbnailsAsync }) as never);
  const opening = expoDarkroom.openFirstFrame('file:///a.mp4').then((frame) => frame.release());
  await Promise.resolve();
  expect(generateThumbnailsAsync).not.toHaveBeenCalled();
  addListener.mock.lastCall[1]({ status });
  expect(
    await opening.then(
      () => 'opened',
      () => 'refused',
    ),
  ).toBe(outcome);
  expect(alive.size).toBe(0);
});

test.each([
  ['android', false],
  ['ios', true],
] as const)('on %s, trimming a picked video is %s', async (system, allowsEditing) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await expoPicker.pick('video', 10)).toEqual([]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: 'videos',
    allowsEditing,
    videoMaxDuration: 60,
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
});

test("Android's pending result is recovered, and a pending error is nothing", async () => {
  const asset = { type: 'video', uri: 'file:///a', width: 1, height: 1 } as const;
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [asset] })
    .mockResolvedValueOnce({ code: 'ERR', message: 'No' });
  expect(await expoPicker.recover()).toEqual([{ kind: 'video', uri: 'file:///a', name: null }]);
  expect(await expoPicker.recover()).toEqual([]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'allowed'],
  [{ granted: false, canAskAgain: true }, 'unasked'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('camera permission %j is %s', async (response, access) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);
  expect(await expoCamera.read()).toBe(access);
});
