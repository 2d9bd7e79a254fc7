import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Ports } from '../ports';
import { stackFolder } from './folders';

/** An environment in which the Firebase CLI knows no login and calls nothing outside the stack. */
export async function offlineCliEnvironment(ports: Ports): Promise<NodeJS.ProcessEnv> {
  const configHome = path.join(stackFolder(ports), 'cli-config');
  const store = path.join(configHome, 'configstore');
  await mkdir(store, { recursive: true });
  // There is no switch for the message of the day; the CLI fetches it unless it has a fresh one.
  const config = { motd: { fetched: Date.now() } };
  await writeFile(path.join(store, 'firebase-tools.json'), JSON.stringify(config));
  return {
    ...process.env,
    XDG_CONFIG_HOME: configHome,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    // The CLI announces each start to an editor's port, whoever listens there.
    VSCODE_WEBHOOK_PORT: String(ports.tools),
  };
}
