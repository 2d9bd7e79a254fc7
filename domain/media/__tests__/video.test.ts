import * as fc from 'fast-check';

import { LARGEST_READ, type OpenFile, UnreadableVideo } from '../video/boxes';
import { readMovie } from '../video/movie';
import { stripMovie } from '../video/strip';
import { inMemory, sampleMovie } from './sampleMovie';

const recipes = fc.record({
  seconds: fc.integer({ min: 1, max: 600 }),
  frames: fc.array(fc.integer({ min: 4, max: 300 }), { minLength: 1, maxLength: 8 }),
  turned: fc.boolean(),
  indexLast: fc.boolean(),
  wide: fc.boolean(),
  rawSound: fc.boolean(),
});

const strip = async (file: OpenFile) => stripMovie(file, await readMovie(file));
const played = (bytes: Buffer) =>
  [...bytes.toString('latin1').matchAll(/V{4,}|S{4,}/g)].map((run) => [run.index, run[0]]);

test('every trace of the place goes, while picture and sound stay where they were', () =>
  fc.assert(
    fc.asyncProperty(recipes, async (recipe) => {
      const bytes = sampleMovie(recipe);
      const before = played(bytes);
      await strip(inMemory(bytes));

      expect(bytes.toString('latin1')).not.toMatch(/\.5000|GPS|ISO6709/);
      expect(played(bytes)).toEqual(before);
      expect(await readMovie(inMemory(bytes))).toMatchObject({
        seconds: recipe.seconds,
        ...(recipe.turned ? { w: 720, h: 1280 } : { w: 1280, h: 720 }),
        tracks: [{ handler: 'vide' }, { handler: 'soun' }],
      });
    }),
    { seed: 41 },
  ));

test('a damaged file is stripped or refused, and nothing else', async () => {
  const word = fc.oneof(fc.constantFrom(0, 1, 7, 8, 16, 2 ** 31, 2 ** 32 - 1), fc.nat(4000));
  const wounds = fc.array(fc.tuple(fc.noBias(fc.nat()), word), { minLength: 1, maxLength: 12 });
  const outcomes = new Set<unknown>();
  await fc.assert(
    fc.asyncProperty(recipes, wounds, async (recipe, changes) => {
      const bytes = sampleMovie(recipe);
      changes.forEach(([at, value]) => bytes.writeUInt32BE(value, at % (bytes.length - 4)));
      const outcome = await strip(inMemory(bytes)).then(
        () => 'stripped',
        (error) => (error instanceof UnreadableVideo ? 'refused' : Promise.reject(error)),
      );
      if (outcome === 'stripped') await readMovie(inMemory(bytes));
      outcomes.add(outcome);
    }),
    { seed: 42, numRuns: 1000 },
  );
  expect(outcomes).toEqual(new Set(['stripped', 'refused']));
});

test('a file that is cut short anywhere is refused', () =>
  fc.assert(
    fc.asyncProperty(recipes, fc.nat(), async (recipe, at) => {
      const bytes = sampleMovie({ ...recipe, indexLast: false });
      await expect(strip(inMemory(bytes.subarray(0, at % bytes.length)))).rejects.toThrow(
        UnreadableVideo,
      );
    }),
    { seed: 43 },
  ));

test('a file in fragments is refused', () =>
  expect(strip(inMemory(sampleMovie({ fragmented: true })))).rejects.toThrow('fragments'));

test('the frames themselves are never read', async () => {
  const file = inMemory(sampleMovie({ frames: [LARGEST_READ, LARGEST_READ], indexLast: true }));
  const read = jest.spyOn(file, 'read');
  await strip(file);
  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(10_000);
});
