import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { emailSchema } from '@/domain/signIn/signIn';
import { setModerator } from '@/functions/src/trust/moderation/role';

import { runCommand } from './command';

const USAGE = 'Usage: npm run moderator -- grant|revoke EMAIL --project PROJECT_ID';

const wordsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

async function changeRole(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const words = wordsSchema.safeParse(positionals).data;
  if (!words || !values.project) throw new Error(USAGE);

  const [verb, email] = words;
  const auth = getAuth(initializeApp({ projectId: values.project }));
  const hasChanged = await setModerator(auth, email, verb === 'grant');
  const [changed, unchanged] = verb === 'grant' ? ['now', 'already'] : ['no longer', 'not'];
  process.stdout.write(`${email} is ${hasChanged ? changed : unchanged} a moderator.\n`);
}

runCommand(changeRole);
