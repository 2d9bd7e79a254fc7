import { Timestamp } from 'firebase-admin/firestore';

import { adminAuth, adminDb, uniqueEmail, uniqueName } from '../support/backend';
import { mailsTo, newestCode } from '../support/mailbox';
import { expect, test, totalKmOf } from './fixtures';

test('an address with capitals and spaces, and a code pasted with a space, sign in', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  const code = await phone.askForCode(' Ann@Example.com ');
  await phone.field('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(phone.heading('Make it yours')).toBeVisible();
  expect((await adminAuth.getUserByEmail('ann@example.com')).email).toBe('ann@example.com');
});

test('a wrong or expired code shows inline, and a new code works', async ({ newPhone }) => {
  const phone = await newPhone({ clockOffMs: 1 });
  const email = uniqueEmail();
  const code = await phone.askForCode(email);

  await phone.field('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(phone.text(/^That code isn't right/)).toBeVisible();

  // Codes are stored under a secret hash; this one is known by its one wrong try.
  const tried = await adminDb.collection('signInCodes').where('triesLeft', '==', 4).get();
  await Promise.all(tried.docs.map(({ ref }) => ref.update({ expiresAt: Timestamp.now() })));
  await phone.field('6-digit code').fill(code);
  await expect(phone.text(/^That code has expired/)).toBeVisible();

  await phone.page.clock.fastForward('00:31');
  await phone.button('Send a new code').click();
  await expect(phone.text('A new code is on its way')).toBeVisible();
  await phone.field('6-digit code').fill(await newestCode(email));
  await expect(phone.heading('Make it yours')).toBeVisible();
});

test('sign-in names a bad address, and offers Retry when the service is unreachable', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  const email = uniqueEmail();
  await phone.button('Continue with email').click();
  await phone.field('Email').fill('ann.example.com');
  await phone.button('Send code').click();
  await expect(phone.text(/^Enter an email address/)).toBeVisible();

  await phone.world('setOffline', true);
  await phone.field('Email').fill(email);
  await phone.button('Send code').click();
  await expect(phone.text(/^Can't reach Voltflock/)).toBeVisible();
  expect(await mailsTo(email)).toEqual([]);
  await phone.world('setOffline', false);
  await phone.button('Retry').click();
  await expect(phone.heading('Check your email')).toBeVisible();

  await phone.world('setOffline', true);
  await phone.field('6-digit code').fill(await newestCode(email));
  await expect(phone.text(/^Can't reach Voltflock/)).toBeVisible();
  await phone.world('setOffline', false);
  await phone.button('Retry').click();
  await expect(phone.heading('Make it yours')).toBeVisible();
});

test('of two riders racing for a handle, one wins and the other picks again', async ({
  newPhone,
}) => {
  const handle = uniqueName();
  const phones = await Promise.all([newPhone(), newPhone()]);
  await Promise.all(phones.map((phone) => phone.signIn().then(() => phone.fillInProfile(handle))));
  await Promise.all(phones.map((phone) => phone.button('Agree and create profile').click()));

  const lost = await Promise.all(
    phones.map(async (phone) => {
      const taken = phone.text('That handle is taken. Try another.');
      await expect(phone.heading('Ready to roll').or(phone.heading('Make it yours'))).toBeVisible();
      return taken.isVisible();
    }),
  );
  expect([...lost].sort()).toEqual([false, true]);

  const loser = phones[lost.indexOf(true)]!;
  await expect(loser.field('Display name')).toHaveValue('Ann Lee');
  await loser.fillInProfile();
  await loser.button('Agree and create profile').click();
  await expect(loser.heading('Ready to roll')).toBeVisible();
});

test('a signed-in rider opens the app offline, with their data and their changes', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  await ann.recordAndSave(3.22);
  await expect(ann.figure('Total 3.2 km')).toBeVisible();
  await ann.page.waitForFunction(() => JSON.stringify(localStorage).includes('totalKm\\":3.2'));

  await ann.world('setOffline', true);
  await ann.button('Settings').click();
  await ann.choice('mi').click();
  await expect(ann.choice('mi')).toBeChecked();
  await ann.open();

  await expect(ann.text('Offline')).toBeVisible();
  await ann.tab('You').click();
  await expect(ann.figure('Total 2 mi')).toBeVisible();
  await expect(ann.button(/ride, 2\.0 mi/)).toBeVisible();

  await ann.world('setOffline', false);
  const preferences = adminDb.doc(`preferences/${ann.account.uid}`);
  await expect.poll(async () => (await preferences.get()).get('units')).toBe('mi');
});

test('signing out loses no unsent ride, and the next rider sees none of it', async ({
  newRider,
}) => {
  const phone = await newRider('Ann');
  await phone.world('setOffline', true);
  await phone.recordAndSave(1);
  await phone.signOut();
  await phone.world('setOffline', false);

  await phone.signIn();
  await phone.fillInProfile(uniqueName(), 'Ben');
  await phone.button('Agree and create profile').click();
  await phone.allowPermissions();
  await phone.tab('You').click();
  await expect(phone.heading('No rides yet')).toBeVisible();
  await expect(phone.figure('Total 0 km')).toBeVisible();
  expect(await totalKmOf(phone)).toBe(0);

  await phone.signOut();
  await phone.signIn(phone.account.email);
  await phone.tab('You').click();
  await expect(phone.figure('Total 1 km')).toBeVisible();
});

test('the chosen language holds at once and after an offline restart', async ({ newRider }) => {
  const ann = await newRider('Ann');
  await ann.recordAndSave(1.2);
  await ann.button('Settings').click();
  await ann.button('Language English').click();
  await ann.choice('Deutsch').click();
  await expect(ann.heading('Einstellungen')).toBeVisible();
  await ann.button('Zurück').click();
  await expect(ann.button(/ 1,2 km/)).toBeVisible();

  await ann.world('setOffline', true);
  await ann.open();
  await expect(ann.tab('Karte')).toBeVisible();
});
