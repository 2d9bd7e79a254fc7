import type { Phone } from '../e2e/Phone';
import { adminAuth, adminDb, uniqueEmail, uniqueName } from '../support/backend';
import { newestCode } from '../support/mailbox';
import { type Stop, typing, view } from './stop';

const email = uniqueEmail();

const enterCode = async (phone: Phone) => phone.field('6-digit code').fill(await newestCode(email));

async function beHidden() {
  const { uid } = await adminAuth.getUserByEmail(email);
  await adminDb.doc(`users/${uid}`).update({ status: 'hidden' });
}

/** On a fresh install. Each stop leads to the next. */
export const NEWCOMER: Stop = [
  view('Welcome', [], "See who's riding"),
  view('Email', 'Continue with email', "What's your email?"),
  view('Code', [typing('Email', email), 'Send code'], 'Check your email'),
  view('Names', [enterCode, typing('Display name', 'Ann Lee')], 'Make it yours'),
  view(
    'HomeCity',
    [typing('Handle', uniqueName()), 'Continue', typing('Home city', 'chic')],
    'Chicago',
  ),
  view('AcceptTerms', 'Chicago Illinois, United States', 'Ride safely'),
  view('AcceptTerms-permissions', 'Agree and create profile', 'Ready to roll'),
  view('Map-unlocated', 'Not now', 'Start Ride'),
  view('You-new', 'You', 'No rides yet'),
  view('AccountHidden', beHidden, 'Your account is hidden'),
].reduceRight((next, stop) => ({ ...stop, onward: [next] }));
