import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@/dev/ports';
import { directId } from '@/domain/chat/conversation';
import { filesOf } from '@/domain/media/media';
import { messageTarget } from '@/domain/social/report';

import { adminAuth, createAccount, signInWithToken } from '../support/backend';
import { say } from './chatting';
import { answerTo, type Onboarded, setUpServer } from './harness';
import { appoint, caseOn, decide, flag, targetOf } from './moderating';
import { commentOn, publish } from './posting';

const { onboard, photoOf, removed, pass, runErrands, runErrandsTwice } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
let moderator: Onboarded & { email: string };
beforeEach(async () => {
  [ann, bob, moderator] = await Promise.all([onboard(), onboard(), onboard().then(appoint)]);
});

test("the operator's command grants the role, and revoking holds against a token that has it", async () => {
  const { uid, email } = await createAccount();
  const run = (verb: string) =>
    promisify(execFile)(
      'npm',
      ['run', '-s', 'moderator', '--', verb, email.toUpperCase(), '--project', PROJECT_ID],
      // Jest's own copy, which names the emulators.
      { env: process.env },
    );

  expect((await run('grant')).stdout).toBe(`${email} is now a moderator.\n`);
  const { call } = await signInWithToken(await adminAuth.createCustomToken(uid));
  expect(await answerTo(call('readFeedback', { after: null }))).toBe('ok');
  await run('revoke');
  expect(await answerTo(call('readFeedback', { after: null }))).toBe('not_moderator');
});

test('reports are grouped by target, and a decision closes those that were read and is logged once', async () => {
  const target = targetOf('post', await publish(ann));
  await flag(bob, target, 'First');
  const { id: caseId, reportCount } = (await caseOn(moderator, target))!;
  const dismissal = { caseId, decision: 'dismiss', reportCount, note: '' } as const;
  expect(await answerTo(bob.call('decideCase', dismissal))).toBe('not_moderator');

  pass(1);
  await flag(await onboard(), target, 'Second');
  expect(await answerTo(moderator.call('decideCase', dismissal))).toBe('case_changed');
  await decide(moderator, 'dismiss', target, 'Harmless');
  await decide(moderator, 'dismiss', target, 'Harmless');

  expect(await caseOn(moderator, target)).toMatchObject({
    status: 'closed',
    owner: { handle: ann.handle },
    current: { text: 'Evening ride' },
    earlier: [],
    reports: [
      { note: 'Second', isOpen: false },
      { note: 'First', isOpen: false, reporter: { handle: bob.handle } },
    ],
  });
  expect((await moderator.call('readDecisions', { after: null })).rows).toMatchObject([
    { decision: 'dismiss', moderator: moderator.email, excerpt: 'Evening ride', note: 'Harmless' },
  ]);
});

test('a moderator neither sees nor decides their own case', async () => {
  const target = targetOf('rider', { id: moderator.uid });
  await flag(bob, target);
  expect(await caseOn(moderator, target)).toBeUndefined();
  const { id: caseId } = (await caseOn(await appoint(ann), target))!;
  const dismissal = { caseId, decision: 'dismiss', reportCount: 1, note: '' } as const;
  expect(await answerTo(moderator.call('decideCase', dismissal))).toBe('own_case');
});

test('what was reported outlasts an edit and a deletion, and its files go with the decision', async () => {
  const photo = photoOf(ann.uid);
  const { id } = await publish(ann, { text: 'Rude', media: [photo] });
  const target = targetOf('post', { id });
  await flag(bob, target);
  await ann.call('editPost', { id, text: 'Polite', alts: [] });
  const earlier = [{ text: 'Rude', media: [photo] }];
  expect(await caseOn(moderator, target)).toMatchObject({ current: { text: 'Polite' }, earlier });

  await ann.call('deletePost', { id });
  await ann.call('removeUpload', { url: photo.url });
  const overwrite = { id: /(\w+)\.jpg/.exec(photo.url)![1]!, kind: 'image', bytes: 1 } as const;
  expect(await answerTo(ann.call('signUpload', overwrite))).toBe('not_allowed');
  await runErrands();
  expect(await caseOn(moderator, target)).toMatchObject({ current: null, earlier });
  expect(removed).toEqual([]);

  await decide(moderator, 'dismiss', target);
  await runErrands();
  expect(removed.sort()).toEqual(filesOf([photo]).sort());
});

test('a moderator sees a message only once someone in its chat has reported it', async () => {
  const chat = directId(ann.uid, bob.uid);
  await say(ann, chat, { text: 'A secret' });
  const target = messageTarget(await say(ann, chat, { text: 'A threat' }));
  expect(await answerTo(flag(moderator, target))).toBe('gone');

  await flag(bob, target);
  await flag(bob, targetOf('rider', { id: ann.uid }));
  const seen = JSON.stringify(await moderator.call('readCases', { status: 'open', after: null }));
  expect(seen).toContain('A threat');
  expect(seen).not.toContain('A secret');
});

test('a listed word in a post, an edit or a comment raises a report, and hides nothing', async () => {
  const clean = await publish(ann, { text: 'A classic pass through Scunthorpe' });
  const edited = await publish(ann);
  await ann.call('editPost', { id: edited.id, text: 'Oh shit', alts: [] });
  const targets = [
    targetOf('post', edited),
    targetOf('post', await publish(ann, { text: 'SH1T weather' })),
    targetOf('comment', await commentOn(clean, bob, { text: 'shiiit' })),
  ];
  await runErrandsTwice();

  expect(await caseOn(moderator, targetOf('post', clean))).toBeUndefined();
  for (const target of targets) {
    expect(await caseOn(moderator, target)).toMatchObject({
      isHidden: false,
      reports: [{ reason: 'word_list', note: 'shit', reporter: null }],
    });
  }
});

test('feedback comes with an address to answer', async () => {
  await adminAuth.createUser({ uid: ann.uid, email: `${ann.handle}@example.com` });
  await ann.call('sendFeedback', { topic: 'idea', message: 'More badges' });
  expect((await moderator.call('readFeedback', { after: null })).rows).toMatchObject([
    { message: 'More badges', sender: { handle: ann.handle }, email: `${ann.handle}@example.com` },
  ]);
});
