import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { requireSettings } from '@/domain/requireSettings';

import type { SmtpSettings } from './mail/smtpMailer';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineString('SMTP_PORT');
const smtpUser = defineString('SMTP_USER');
const mailFrom = defineString('MAIL_FROM');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const signInSecret = defineSecret('SIGN_IN_SECRET');

export const SECRETS = [smtpPassword, signInSecret];

const formats = z.object({
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535),
  SIGN_IN_SECRET: z.string().min(32),
});

/** Throws an error that names each setting that is missing or unusable. */
export function readSettings(): { smtp: SmtpSettings; signInKey: string } {
  const settings = requireSettings({
    SMTP_HOST: smtpHost.value(),
    SMTP_PORT: smtpPort.value(),
    SMTP_USER: smtpUser.value(),
    SMTP_PASSWORD: smtpPassword.value(),
    MAIL_FROM: mailFrom.value(),
    SIGN_IN_SECRET: signInSecret.value(),
  });
  const checked = formats.safeParse(settings);
  if (!checked.success) {
    throw new Error(
      `Voltflock cannot start. Unusable settings:\n${z.prettifyError(checked.error)}`,
    );
  }
  return {
    signInKey: checked.data.SIGN_IN_SECRET,
    smtp: {
      host: settings.SMTP_HOST,
      port: checked.data.SMTP_PORT,
      from: settings.MAIL_FROM,
      login: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
      requireTls: true,
    },
  };
}
