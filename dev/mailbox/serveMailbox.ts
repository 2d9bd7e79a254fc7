import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

import { LOOPBACK } from '../stack/addresses';
import type { Inbox, MailSummary } from './inbox';

/** Answers `/` and `/mail?to=address`. Returns false for any other request. */
export async function serveMailbox(
  request: IncomingMessage,
  response: ServerResponse,
  inbox: Inbox,
  appPort: number,
): Promise<boolean> {
  if (request.method !== 'GET') return false;
  const url = new URL(request.url ?? '/', `http://${request.headers.host ?? LOOPBACK}`);

  if (url.pathname === '/') {
    const page = await readFile(path.join(__dirname, 'page.html'));
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(page);
    return true;
  }
  if (url.pathname !== '/mail') return false;

  const wanted = url.searchParams.get('to')?.trim().toLowerCase();
  const summaries = inbox
    .mails()
    .filter((mail) => !wanted || mail.to.toLowerCase() === wanted)
    .map(({ text, html, ...summary }): MailSummary => summary);

  // The app's panel shows the newest code; no other page that is open may read it.
  const appOrigin = [url.hostname, 'localhost', LOOPBACK]
    .map((host) => `http://${host}:${appPort}`)
    .find((origin) => origin === request.headers.origin);
  if (appOrigin) response.setHeader('Access-Control-Allow-Origin', appOrigin);
  response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
  response.end(JSON.stringify(summaries));
  return true;
}
