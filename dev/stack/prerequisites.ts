import { exec } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import project from '@/package.json';

import type { Ports } from '../ports';
import { offlineCliEnvironment } from './firebaseCli';

type Versions = Record<'node' | 'java' | 'firebase', string | undefined>;

const isAtLeast = (version: string, least: string) =>
  version.localeCompare(least, 'en', { numeric: true }) >= 0;

/** A line for each prerequisite that is missing or too old. */
export function unmetPrerequisites({ node, java, firebase }: Versions): string[] {
  const leastJava = firebase && isAtLeast(firebase, '15') ? '21' : '11';
  return [
    {
      name: 'Node.js',
      found: node,
      least: project.engines.node.replace('>=', ''),
      from: 'https://nodejs.org',
    },
    { name: 'Java', found: java, least: leastJava, from: 'https://adoptium.net' },
    {
      name: 'The Firebase CLI',
      found: firebase,
      least: '14',
      from: 'npm install -g firebase-tools',
    },
  ]
    .filter(({ found, least }) => !found || !isAtLeast(found, least))
    .map(
      ({ name, found = 'none', least, from }) =>
        `${name} ${least} or later is needed, and PATH has ${found}. Get it: ${from}`,
    );
}

async function versionFrom(command: string, env: NodeJS.ProcessEnv): Promise<string | undefined> {
  const output = await promisify(exec)(command, { env }).catch(() => undefined);
  return output && /(?:^|version ")(\d+(?:\.\d+)*)/m.exec(output.stdout + output.stderr)?.[1];
}

export async function requirePrerequisites(ports: Ports): Promise<void> {
  const env = await offlineCliEnvironment(ports);
  const [java, firebase] = await Promise.all([
    versionFrom('java -version', env),
    versionFrom('firebase --version', env),
  ]);
  const unmet = unmetPrerequisites({ node: process.versions.node, java, firebase });
  if (unmet.length > 0) throw new Error(unmet.join('\n'));
}

async function isFree(port: number, host: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function requireFreePorts(ports: Partial<Ports>, host: string): Promise<void> {
  const busy: string[] = [];
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isFree(port, host))) busy.push(`Port ${port} (${name}) is in use.`);
  }
  if (busy.length > 0) {
    const advice = 'Stop what listens there, or set VOLTFLOCK_PORT to another first port.';
    throw new Error([...busy, advice].join('\n'));
  }
}
