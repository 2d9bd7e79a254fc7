import * as Battery from 'expo-battery';
import * as StoreReview from 'expo-store-review';
import { Linking, Platform } from 'react-native';
import { get } from 'react-native-passkeys';

import { type PasskeyPrompt, passkeyProofSchema } from '@/domain/account/passkey';

import { expoPower } from '../expoPower';
import { expoStoreReview } from '../expoStoreReview';
import { systemPasskeys } from '../systemPasskeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));
jest.mock('expo-battery', () => ({
  isLowPowerModeEnabledAsync: async () => true,
  isBatteryOptimizationEnabledAsync: jest.fn(async () => true),
}));
jest.mock('expo-store-review', () => ({
  storeUrl: () => 'https://store.test/voltflock',
  isAvailableAsync: jest.fn(),
  requestReview: jest.fn(),
}));

const PROMPT: PasskeyPrompt = {
  challenge: 'AAAA',
  rpId: 'voltflock.test',
  timeout: 1000,
  userVerification: 'required',
};

test("Android's answer, with its nulls, becomes a proof that the server takes", async () => {
  const signed = { clientDataJSON: 'CCCC', authenticatorData: 'DDDD', signature: 'EEEE' };
  const response = { ...signed, userHandle: null, attestationObject: null };
  jest.mocked(get).mockResolvedValue({ id: 'BBBB', rawId: null, response } as never);
  expect(passkeyProofSchema.parse(await systemPasskeys.prove(PROMPT))).toEqual({
    challenge: 'AAAA',
    credentialId: 'BBBB',
    ...signed,
  });
});

test.each([
  [{ code: 'ERR_USER_CANCELLED' }, 'cancelled'],
  [{ message: 'Caused by: Biometrics must be enabled' }, 'no_lock'],
  [{ message: 'com.apple.AuthenticationServices.AuthorizationError error 1006.' }, 'already_here'],
  [{ code: 'ERR_NOT_CONFIGURED' }, 'failed'],
  [{ code: 'Passkey Get', message: 'UserCancelled' }, 'cancelled'],
  [{ code: 'Passkey Get', message: 'NoCredentials' }, 'none_here'],
  [{ message: 'DomError: InvalidStateError - Excluded' }, 'already_here'],
])("the system's error %j means %s", async (error, trouble) => {
  jest.mocked(get).mockRejectedValue(Object.assign(new Error(), error));
  await expect(systemPasskeys.prove(PROMPT)).rejects.toMatchObject({ trouble });
});

test('a review sheet that is missing or fails is told apart from one that was asked for', async () => {
  const system = jest.mocked(StoreReview);
  system.isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValue(true);
  system.requestReview.mockRejectedValueOnce(new Error('No Play Store')).mockResolvedValue();
  const { ask, openPage } = expoStoreReview;
  expect([await ask(), await ask(), await ask()]).toEqual([false, false, true]);
  await openPage?.();
  expect(Linking.openURL).toHaveBeenCalledWith('https://store.test/voltflock');
});

test("only Android optimises, and a missing page there falls back to the app's own", async () => {
  expect(await expoPower.read()).toEqual({ saver: true, optimised: null });
  expect(Battery.isBatteryOptimizationEnabledAsync).not.toHaveBeenCalled();

  const system = jest.replaceProperty(Platform, 'OS', 'android');
  expect(await expoPower.read()).toEqual({ saver: true, optimised: true });
  jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('No such activity'));
  await expoPower.openSettings('saver');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BATTERY_SAVER_SETTINGS');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  system.restore();
});
