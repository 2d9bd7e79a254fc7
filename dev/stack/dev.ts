import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { FIRST_PORTS, type Ports } from '../ports';
import { startSampleRiders } from '../riders/sampleRiders';
import { startSamples } from '../samples';
import { appointSampleModerator, SAMPLE_MODERATOR } from '../samples/trust';
import { choosePorts, EVERY_INTERFACE, LOOPBACK, pageUrl } from './addresses';
import { startBackend } from './backend';
import { emulatorLog } from './emulators';
import { ROOT, stackFolder } from './folders';
import { buildWebBundle, startBrowserMetro, startPhoneMetro } from './metro';
import { requireFreePorts } from './prerequisites';
import { runCommand, startTogether } from './running';
import { serveStaffSite } from './staffSite';

const dataFolder = (ports: Ports) => path.join(stackFolder(ports), 'data');

function directions(ports: Ports, phone: boolean): string {
  const app = phone ? "scan Expo's QR code with a development build" : pageUrl(ports.app);
  const warning = 'Anyone on this network can reach the emulators and read the mailbox.\n';
  return `
Voltflock is ready.

  App        ${app}
  Mailbox    ${pageUrl(ports.tools)}  (sign in with any address; its code arrives here)
  Staff      ${pageUrl(ports.staff)}  (sign in as ${SAMPLE_MODERATOR})
  Data       ${path.relative(ROOT, dataFolder(ports))}  (saved on exit; delete it to start afresh)
  Server log ${path.relative(ROOT, emulatorLog(ports))}

${phone ? warning : ''}Ctrl-C stops everything.
`;
}

runCommand(async (interrupted) => {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean', default: false } } }).values;
  const ports = choosePorts(FIRST_PORTS.dev);
  const host = phone ? EVERY_INTERFACE : LOOPBACK;
  const { log } = console;
  void once(interrupted, 'abort').then(() => log('\nSaving the data and stopping…'));

  const stack = await startTogether(async (keep) => {
    log('Checking ports and prerequisites…');
    await requireFreePorts(ports, host);
    keep(await startBackend({ ports, host, dataDir: dataFolder(ports), log, watch: true }));
    keep(await serveStaffSite(ports, { watch: true }));
    await appointSampleModerator(ports);

    interrupted.throwIfAborted();
    log('Sending the sample riders out…');
    keep(await startSampleRiders({ ports }));
    const samples = keep(startSamples(ports));

    log('Starting Expo. The first bundle takes about a minute…');
    const metro = keep(await (phone ? startPhoneMetro : startBrowserMetro)(ports, interrupted));
    if (!phone) await buildWebBundle(ports);

    log('Finishing the sample posts…');
    await Promise.race([samples.made, metro.ended]);
    interrupted.throwIfAborted();

    log(directions(ports, phone));
    await metro.ended;
  });
  await stack.stop();
  log('Stopped.');
});
