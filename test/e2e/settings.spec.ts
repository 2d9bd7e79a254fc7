import { adminDb } from '../support/backend';
import { expect, storedFor, test } from './fixtures';
import type { Phone } from './Phone';

async function openSettings(phone: Phone, row?: string) {
  await phone.tab('You').click();
  await phone.button('Settings').click();
  if (row) await phone.button(row).click();
}

/** Gives the browser a fingerprint reader. Returns the way to say whether the finger fits. */
async function fitAuthenticator({ page }: Phone) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  const { authenticatorId } = await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return (isUserVerified: boolean) =>
    browser.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
}

test(
  'a passkey is added, signs in, and stops once removed',
  { tag: '@trust' },
  async ({ newRider }) => {
    const ann = await newRider('Ann');
    const setFingerFits = await fitAuthenticator(ann);
    const signIn = ann.button('Sign in with a passkey');
    async function signOut() {
      await ann.open();
      await ann.signOut();
    }

    await openSettings(ann, 'Passkeys');
    await expect(ann.heading('No passkeys yet')).toBeVisible();
    await ann.button('Add a passkey').click();
    await expect(ann.text(/Not used yet/)).toBeVisible();
    await ann.button('Add a passkey').click();
    await expect(ann.text(/^This phone already has a passkey/)).toBeVisible();
    expect(await storedFor(ann, 'passkeys')).toHaveLength(1);

    await signOut();
    await ann.world('setOffline', true);
    await signIn.click();
    await expect(ann.text(/^Can't reach Voltflock/)).toBeVisible();
    await ann.world('setOffline', false);
    await ann.button('Retry').click();
    await openSettings(ann, 'Passkeys');
    await expect(ann.text(/Last used: /)).toBeVisible();

    await ann.button('Remove Passkey').click();
    await ann.confirm('Remove');
    await expect(ann.heading('No passkeys yet')).toBeVisible();
    await signOut();
    await signIn.click();
    const refusal = ann.text(/^That passkey didn't work/);
    await expect(refusal).toBeVisible();

    // The system's own sheet tells of a finger that does not fit, so the app adds nothing.
    await setFingerFits(false);
    await signIn.click();
    await expect(refusal).toBeHidden();
    await expect(signIn).toBeEnabled();
    await expect(ann.page.getByRole('alert')).toBeHidden();
  },
);

test(
  'the contact form keeps its text until it is sent',
  { tag: '@trust' },
  async ({ newRider }) => {
    const ann = await newRider('Ann');
    const message = '<b>Night</b> rides, "with lights"\n& a second line';
    await openSettings(ann, 'Contact us');
    await ann.button('Send').click();
    await expect(ann.text('Fill this in.')).toBeVisible();
    await ann.field('Message').fill('x'.repeat(2001));
    await expect(ann.text('Keep it to 2,000 characters.')).toBeVisible();

    await ann.field('Message').fill(message);
    await ann.world('setOffline', true);
    await ann.open();
    await openSettings(ann, 'Contact us');
    await expect(ann.field('Message')).toHaveValue(message);
    await ann.choice('Idea').click();
    await ann.button('Send').click();
    await expect(ann.text(/^Can't reach Voltflock/)).toBeVisible();

    await ann.world('setOffline', false);
    await ann.button('Retry').click();
    await expect(ann.text('Thanks. The team has your message.')).toBeVisible();
    expect(await storedFor(ann, 'feedback')).toMatchObject([{ topic: 'idea', message }]);
    await ann.button('Contact us').click();
    await expect(ann.field('Message')).toHaveValue('');
  },
);

test('tracking health follows the phone, and leads to each fix', async ({ newRider }) => {
  const ann = await newRider('Ann');
  const fix = (check: string) => ann.figure(check).getByRole('button').click();
  await openSettings(ann, 'Tracking health');
  await expect(ann.figure('GPS signal')).toContainText('Good where you are');
  await expect(ann.heading('Ready to record')).toBeVisible();

  await ann.world('setLocationAccess', 'approximate');
  await expect(ann.heading("Rides can't be recorded")).toBeVisible();
  await fix('Precise location');
  await ann.world('setLocationAccess', 'unasked');
  await fix('Location access');
  await fix('Location always');
  await expect(ann.figure('Location always').getByRole('button')).toBeHidden();

  await ann.world('setBattery', 'saver');
  await expect(ann.heading('Rides may have gaps')).toBeVisible();
  await fix('Power saving');
  expect(await ann.world('settingsOpened')).toBe(2);
  await ann.world('setBattery', 'unrestricted');
  await expect(ann.heading('Ready to record')).toBeVisible();

  await ann.world('setGps', 'weak');
  await expect(ann.figure('GPS signal')).toContainText('Too weak here');
});

test('Settings shares My World, rates the app, and leads to the rest of the account', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  await openSettings(ann, 'My World sharing Off');
  await ann.page.getByRole('radio', { name: /^Friends/ }).click();
  await expect(ann.button('My World sharing Friends')).toBeVisible();
  const preferences = adminDb.doc(`preferences/${ann.account.uid}`);
  await expect.poll(async () => (await preferences.get()).get('worldSharing')).toBe('friends');

  await ann.button('Rate Voltflock').click();
  await expect.poll(() => ann.world('storeView')).toBe('review sheet');
  await ann.button('Open the store page').click();
  await expect.poll(() => ann.world('storeView')).toBe('store page');

  for (const row of [/^Edit profile /, 'Voltflock Plus', 'Delete account']) {
    await ann.button(row).click();
    await expect(ann.heading('Settings')).toBeHidden();
    await ann.button(/^(Back|Close)$/).click();
  }
});
