import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { requireSettings } from '@/domain/requireSettings';

import type { RelyingParty } from './core/services';
import type { SmtpSettings } from './mail/smtpMailer';
import type { BucketSettings } from './media/bucketVault';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineString('SMTP_PORT');
const smtpUser = defineString('SMTP_USER');
const mailFrom = defineString('MAIL_FROM');
const bucketUrl = defineString('BUCKET_URL');
const bucketPublicUrl = defineString('BUCKET_PUBLIC_URL');
const bucketRegion = defineString('BUCKET_REGION');
const bucketKeyId = defineString('BUCKET_KEY_ID');
const passkeyDomain = defineString('PASSKEY_DOMAIN');
const passkeyOrigins = defineString('PASSKEY_ORIGINS');
const bucketSecret = defineSecret('BUCKET_SECRET');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const signInSecret = defineSecret('SIGN_IN_SECRET');

export const SECRETS = [smtpPassword, signInSecret, bucketSecret];

/** Phones refuse plain HTTP. Keys are appended, so nothing may follow the path. */
const baseUrl = z
  .url({ protocol: /^https$/ })
  .regex(/^[^?#]+$/, 'Must end with its path')
  .transform((url) => url.replace(/\/+$/, ''));

const origin = z
  .string()
  .regex(
    /^(https:\/\/[a-z0-9.-]+|android:apk-key-hash:[\w-]{43})$/,
    'Must be https://<domain> or android:apk-key-hash:<SHA-256 in base64url>',
  );

const formats = z.object({
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535),
  SIGN_IN_SECRET: z.string().min(32),
  BUCKET_URL: baseUrl,
  BUCKET_PUBLIC_URL: baseUrl,
  PASSKEY_DOMAIN: z.hostname().lowercase(),
  PASSKEY_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((one) => one.trim()))
    .pipe(z.array(origin)),
});

interface Settings {
  readonly smtp: SmtpSettings;
  readonly bucket: BucketSettings;
  readonly signInKey: string;
  readonly relyingParty: RelyingParty;
}

/** Throws an error that names each setting that is missing or unusable. */
export function readSettings(): Settings {
  const settings = requireSettings({
    SMTP_HOST: smtpHost.value(),
    SMTP_PORT: smtpPort.value(),
    SMTP_USER: smtpUser.value(),
    SMTP_PASSWORD: smtpPassword.value(),
    MAIL_FROM: mailFrom.value(),
    SIGN_IN_SECRET: signInSecret.value(),
    BUCKET_URL: bucketUrl.value(),
    BUCKET_PUBLIC_URL: bucketPublicUrl.value(),
    BUCKET_REGION: bucketRegion.value(),
    BUCKET_KEY_ID: bucketKeyId.value(),
    BUCKET_SECRET: bucketSecret.value(),
    PASSKEY_DOMAIN: passkeyDomain.value(),
    PASSKEY_ORIGINS: passkeyOrigins.value(),
  });
  const checked = formats.safeParse(settings);
  if (!checked.success) {
    throw new Error(
      `Voltflock cannot start. Unusable settings:\n${z.prettifyError(checked.error)}`,
    );
  }
  return {
    signInKey: checked.data.SIGN_IN_SECRET,
    relyingParty: { domain: checked.data.PASSKEY_DOMAIN, origins: checked.data.PASSKEY_ORIGINS },
    smtp: {
      host: settings.SMTP_HOST,
      port: checked.data.SMTP_PORT,
      from: settings.MAIL_FROM,
      login: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
      requireTls: true,
    },
    bucket: {
      url: checked.data.BUCKET_URL,
      publicUrl: checked.data.BUCKET_PUBLIC_URL,
      region: settings.BUCKET_REGION,
      accessKeyId: settings.BUCKET_KEY_ID,
      secretAccessKey: settings.BUCKET_SECRET,
    },
  };
}
