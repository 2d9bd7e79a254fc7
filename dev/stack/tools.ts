import express from 'express';

import { serveCity } from '../city/serveCity';
import type { Inbox } from '../mailbox/inbox';
import { serveMailbox } from '../mailbox/serveMailbox';
import { fileServer } from '../media/fileServer';
import type { FileServerSettings } from '../media/permits';
import type { Ports } from '../ports';
import { createPushRelay } from '../push/pushRelay';
import { type Running, serve, startTogether } from './running';

export function startTools(
  ports: Ports,
  host: string,
  inbox: Inbox,
  media: FileServerSettings,
): Promise<Running> {
  const relay = createPushRelay();
  const tools = express()
    .use(fileServer(media), relay.routes)
    .use(async (request, response, next) => {
      const served =
        (await serveMailbox(request, response, inbox, ports.app)) ||
        (await serveCity(request, response));
      if (!served) next();
    });
  return startTogether(async (keep) => {
    const { server } = keep(await serve(tools, ports.tools, host));
    server.on('upgrade', keep(relay).connect);
  });
}
