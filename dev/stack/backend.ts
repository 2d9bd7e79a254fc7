import { getFirestore } from 'firebase-admin/firestore';

import { startInbox } from '../mailbox/inbox';
import { mediaUrl } from '../media/permits';
import { prepareFileServer } from '../media/prepareFileServer';
import { readdressUploads } from '../media/readdressUploads';
import type { Ports } from '../ports';
import { adminApp } from '../riders/adminApp';
import { LOOPBACK } from './addresses';
import {
  buildDevFunctions,
  startJobTicker,
  warmFunctions,
  watchDevFunctions,
} from './devFunctions';
import { startEmulators } from './emulators';
import { requireFreePorts, requirePrerequisites } from './prerequisites';
import { type Log, type Running, startTogether } from './running';
import { startTools } from './tools';

interface BackendOptions {
  readonly ports: Ports;
  /** Where the emulators and the tools listen. Loopback unless given. */
  readonly host?: string;
  /** Where accounts and documents are kept between runs. Without it the backend starts empty. */
  readonly dataDir?: string;
  readonly log?: Log;
  /** Rebuilds the functions on change. Off unless given, so that an edit can't upset a test run. */
  readonly watch?: boolean;
  /** Runs the scheduled jobs each minute, unless false. */
  readonly jobs?: boolean;
}

/** Everything but the app itself. Resolves once every callable answers without a cold start. */
export function startBackend(options: BackendOptions): Promise<Running> {
  const { ports, host = LOOPBACK, dataDir, log = () => {}, watch = false, jobs = true } = options;
  const { app, ...ownPorts } = ports;

  return startTogether(async (keep) => {
    await requireFreePorts(ownPorts, host);
    await requirePrerequisites(ports);

    const inbox = keep(await startInbox(ports.smtp));
    const media = await prepareFileServer(ports, host, dataDir);
    keep(await startTools(ports, host, inbox, media));

    log('Building the functions…');
    const buildOptions = await buildDevFunctions(ports, media);

    log('Starting the Firebase emulators…');
    keep(await startEmulators(ports, host, dataDir));
    if (dataDir) await readdressUploads(getFirestore(adminApp(ports)), mediaUrl(media));

    log('Warming up the functions…');
    await warmFunctions(ports);
    if (jobs) keep(startJobTicker(ports, log));
    if (watch) keep(await watchDevFunctions(ports, buildOptions, log));
  });
}
