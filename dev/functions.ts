import { onRequest } from 'firebase-functions/https';
import { defineInt, defineString } from 'firebase-functions/params';

import { createFunctions, JOB_NAMES } from '@/functions/src/createFunctions';
import { smtpMailer } from '@/functions/src/mail/smtpMailer';

import { BILLING_FUNCTIONS } from './billing/functions';
import { devVault } from './media/devVault';
import { relayGateway } from './push/relayGateway';
import { localUrl, LOOPBACK } from './stack/addresses';

const smtpPort = defineInt('SMTP_PORT');
const toolsPort = defineInt('TOOLS_PORT');
const signInSecret = defineString('SIGN_IN_SECRET');
const passkeyDomain = defineString('PASSKEY_DOMAIN');
const passkeyOrigins = defineString('PASSKEY_ORIGINS');
const mediaOrigin = defineString('MEDIA_ORIGIN');
const mediaFolder = defineString('MEDIA_FOLDER');
const mediaSecret = defineString('MEDIA_SECRET');

const functions = createFunctions({
  clock: Date,
  mailer: smtpMailer(() => ({
    host: LOOPBACK,
    port: smtpPort.value(),
    from: 'Voltflock <codes@voltflock.test>',
    requireTls: false,
  })),
  vault: devVault(
    () => ({
      origin: mediaOrigin.value(),
      folder: mediaFolder.value(),
      secret: mediaSecret.value(),
    }),
    Date,
  ),
  push: relayGateway(() => localUrl(toolsPort.value())),
  secrets: { signInKey: () => signInSecret.value() },
  relyingParty: () => ({
    domain: passkeyDomain.value(),
    origins: passkeyOrigins.value().split(','),
  }),
});

/** The emulator fires no schedules, so the job ticker calls this. */
const runJobs = onRequest(async (_request, response) => {
  const event = { scheduleTime: new Date().toISOString() };
  await Promise.all(JOB_NAMES.map((name) => functions[name].run(event)));
  response.sendStatus(204);
});

export = { ...functions, ...BILLING_FUNCTIONS, runJobs };
