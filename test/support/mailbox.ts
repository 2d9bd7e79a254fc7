import type { MailSummary } from '@/dev/mailbox/inbox';
import { localUrl } from '@/dev/stack/addresses';

import { ports } from './backend';

/** Newest first. */
export async function mailsTo(to: string): Promise<MailSummary[]> {
  return (await fetch(localUrl(ports.tools, `/mail?${new URLSearchParams({ to })}`))).json();
}

/** The mail is there by the time that `requestSignInCode` has answered. */
export async function newestCode(address: string): Promise<string> {
  const [newest] = await mailsTo(address);
  if (!newest?.code) throw new Error(`No sign-in code has been mailed to ${address}`);
  return newest.code;
}
