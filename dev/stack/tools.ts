import type { IncomingMessage, ServerResponse } from 'node:http';

import { serveCity } from '../city/serveCity';
import type { Inbox } from '../mailbox/inbox';
import { serveMailbox } from '../mailbox/serveMailbox';
import type { Ports } from '../ports';
import { type Running, serve } from './running';

export function startTools(ports: Ports, host: string, inbox: Inbox): Promise<Running> {
  async function answer(request: IncomingMessage, response: ServerResponse) {
    try {
      const served =
        (await serveMailbox(request, response, inbox, ports.app)) ||
        (await serveCity(request, response));
      if (!served) response.writeHead(404).end('Not found');
    } catch (error) {
      console.error(error);
      if (!response.headersSent) response.writeHead(500);
      response.end();
    }
  }
  return serve(answer, ports.tools, host);
}
