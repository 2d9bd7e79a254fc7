import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { GRID_EXTENT } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { AUDIENCES } from '@/domain/live/position';
import { LANGUAGES, preferencesSchema, UNITS } from '@/domain/rider/preferences';

import { RULES } from './harness';

const CONSTANT = /function (\w+)\(\) \{\s*return ([\d'[][^;]*);\s*\}/g;

test('every constant in the rules equals its source in domain/', () => {
  const constants = [...RULES.matchAll(CONSTANT)].map(([, name, literal = '']) => [
    name,
    JSON.parse(literal.replaceAll("'", '"')),
  ]);

  expect(Object.fromEntries(constants)).toEqual({
    languages: LANGUAGES,
    units: UNITS,
    worldSharings: preferencesSchema.shape.worldSharing.options,
    audiences: AUDIENCES,
    idPattern: z.toJSONSchema(idSchema).pattern?.replace(/^\^|\$$/g, ''),
    beaconGeohashLength: LIVE_LIMITS.beaconGeohashLength,
    lastGridRow: GRID_EXTENT.row,
    lastGridCol: GRID_EXTENT.col,
    topLiveSpeedKmh: LIVE_LIMITS.topSpeedKmh,
    oldestFixMs: LIVE_LIMITS.oldestFixMs,
    goneAfterMs: LIVE_LIMITS.goneAfterMs,
    soonestRewriteMs: LIVE_LIMITS.soonestRewriteMs,
  });
});

test("the rules look up the caller's access and blocks, a comment's post, a world's sharing and a message's chat", () => {
  expect(RULES.match(/\b(get|exists)(After)?\(\/.*/g)).toEqual([
    expect.stringContaining('/access/$(request.auth.uid))'),
    expect.stringContaining("/blocks/$(uid + '_' + request.auth.uid))"),
    expect.stringContaining('/posts/$(resource.data.postId))'),
    expect.stringContaining('/preferences/$(uid))'),
    expect.stringContaining('/conversations/$(conversationId))'),
  ]);
});
