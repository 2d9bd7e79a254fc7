import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

import { SIGN_IN_LIMITS } from '@/domain/signIn/signIn';

import { LOOPBACK } from '../stack/addresses';
import type { Running } from '../stack/running';

export interface MailSummary {
  readonly to: string;
  readonly subject: string;
  readonly code: string | null;
  /** Milliseconds since 1970. */
  readonly receivedAt: number;
}

interface ReceivedMail extends MailSummary {
  readonly text: string;
  readonly html: string;
}

export interface Inbox extends Running {
  readonly port: number;
  /** Newest first. */
  mails(): readonly ReceivedMail[];
}

const MOST_MAILS = 1000;
const CODE = new RegExp(`\\b\\d{${SIGN_IN_LIMITS.codeDigits}}\\b`);

/** An SMTP server on loopback that keeps what it is sent in memory and passes nothing on. */
export async function startInbox(port: number): Promise<Inbox> {
  let mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const code = CODE.exec(text)?.[0] ?? null;
        const mail = { subject, code, text, html: html || '', receivedAt: Date.now() };
        const copies = envelope.rcptTo.map(({ address }) => ({ to: address, ...mail }));
        mails = [...copies, ...mails].slice(0, MOST_MAILS);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.error(`Mailbox: ${error.message}`));
  const listener = smtp.listen(port, LOOPBACK);
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    mails: () => mails,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
