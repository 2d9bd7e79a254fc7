import { createTransport } from 'nodemailer';

import { SECOND_MS } from '@/domain/time';

import type { Mailer } from '../core/services';

export interface SmtpSettings {
  readonly host: string;
  readonly port: number;
  readonly from: string;
  readonly login?: { readonly user: string; readonly pass: string };
  readonly requireTls: boolean;
}

const IMPLICIT_TLS_PORT = 465;

// Nodemailer would wait for minutes, with a rider watching a spinner.
const PATIENCE_MS = 10 * SECOND_MS;

/** Connects anew for each mail: an idle instance is frozen, and a pooled socket would go stale. */
export function smtpMailer(readSettings: () => SmtpSettings): Mailer {
  return {
    async send(mail) {
      const { host, port, from, login, requireTls } = readSettings();
      await createTransport({
        host,
        port,
        auth: login,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: requireTls,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      }).sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
