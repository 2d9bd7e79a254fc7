import { CALLABLE_INPUTS, type CallableName } from '@/domain/callables';

import { GUARDS } from './guards';
import { answerTo, newCaller, type Onboarded, setUpServer } from './harness';

const { callsBy, onboard, hide, read } = setUpServer();

const callSignedOut = callsBy({ ...newCaller(), uid: null });
let hidden: Onboarded;
beforeAll(async () => {
  hidden = await onboard();
  await hide(hidden);
});

test('the table has a row for every callable', () => {
  expect(Object.keys(GUARDS).sort()).toEqual(Object.keys(CALLABLE_INPUTS).sort());
});

describe.each(Object.keys(GUARDS) as CallableName[])('%s', (name) => {
  const { input, signedOut = 'signed_out', notActive = 'not_active', wrong = [] } = GUARDS[name];

  test('refuses input of the wrong shape', async () => {
    const changed = [{ totalKm: 5000 }, ...wrong].map((change) => ({ ...input, ...change }));
    for (const bad of [null, 'text', ...changed]) {
      expect([bad, await answerTo(callSignedOut(name, bad as never))]).toEqual([
        bad,
        'invalid_input',
      ]);
    }
  });

  test(`answers ${signedOut} when signed out, ${notActive} when not active`, async () => {
    expect(await answerTo(callSignedOut(name, input))).toBe(signedOut);
    expect(await answerTo(callsBy(newCaller())(name, input))).toBe(notActive);
    expect(await answerTo(hidden.call(name, input))).toBe(notActive);
    expect(await read(`access/${hidden.uid}`)).toMatchObject({ status: 'hidden' });
  });
});
