import { spawn } from 'node:child_process';
import { mkdir, mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Ports, PROJECT_ID } from '../ports';
import { LOOPBACK } from './addresses';
import { offlineCliEnvironment } from './firebaseCli';
import { ROOT, stackFolder } from './folders';
import { becomesReady, type Running, untilEnded } from './running';

const READY = 'emulators are up';

/**
 * The CLI runs this once the emulators are up, and saves and stops them when it ends. It ends when
 * our pipe to it closes, so Java is not left behind even if this process is killed outright.
 */
const KEEPER = `console.log('${READY}'); process.stdin.resume();`;

export const emulatorLog = (ports: Ports): string => path.join(stackFolder(ports), 'emulators.log');

// The CLI takes ports from its config file alone, so each stack gets a file of its own.
function configFor(ports: Ports, host: string) {
  return {
    firestore: { rules: path.join(ROOT, 'firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // Tests take a project each where they need a database to themselves.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(
  ports: Ports,
  host: string,
  dataDir?: string,
): Promise<Running> {
  const folder = stackFolder(ports);
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(configFor(ports, host)));
  await writeFile(path.join(folder, 'keeper.js'), KEEPER);
  if (dataDir) await mkdir(path.dirname(dataDir), { recursive: true });

  // The hub's locator file is named after the project alone, so stacks can't share this folder.
  const temporary = await mkdtemp(path.join(tmpdir(), 'voltflock-'));
  const env = {
    ...(await offlineCliEnvironment(ports)),
    TMPDIR: temporary,
    // By default functions are discovered over a random port, which may be another stack's.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Each call that runs beside another takes a process of its own, and a second to start it.
    FUNCTIONS_EMULATOR_PARALLEL: '6',
  };
  const keepData = dataDir ? ['--import', path.resolve(dataDir), '--export-on-exit'] : [];
  const options = ['--project', PROJECT_ID, '--only', 'auth,firestore,functions', ...keepData];

  const log = await open(emulatorLog(ports), 'w');
  // Detached, because a repeated Ctrl-C would make the CLI quit without saving or stopping Java.
  const cli = spawn('firebase', ['emulators:exec', 'node keeper.js', ...options], {
    cwd: folder,
    env,
    detached: true,
    stdio: ['pipe', log.fd, log.fd],
  });
  const ended = untilEnded(cli).then(() => rm(temporary, { recursive: true, force: true }));
  await log.close();

  const stop = async () => {
    cli.stdin?.destroy();
    await ended;
  };
  const output = () => readFile(emulatorLog(ports), 'utf8');
  if (!(await becomesReady(cli, async () => (await output()).includes(READY)))) {
    cli.kill();
    await stop();
    throw new Error(`The Firebase emulators did not start:\n${await output()}`);
  }
  return { stop };
}
