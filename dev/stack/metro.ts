import type { ChildProcess } from 'node:child_process';

import type { Ports } from '../ports';
import { localUrl } from './addresses';
import { spawnExpo } from './expo';
import { becomesReady, type Running, untilEnded } from './running';

interface Metro extends Running {
  /** Resolves when Expo has quit, as it does by itself on a Ctrl-C typed into its menu. */
  readonly ended: Promise<void>;
}

async function whenListening(expo: ChildProcess, ports: Ports): Promise<Metro> {
  const ended = untilEnded(expo);
  const stop = () => {
    expo.kill();
    return ended;
  };
  if (await becomesReady(expo, async () => (await fetch(localUrl(ports.app, '/status'))).ok)) {
    return { stop, ended };
  }
  await stop();
  throw new Error('Expo did not start. Its own message is above.');
}

export function startBrowserMetro(ports: Ports, interrupted: AbortSignal): Promise<Metro> {
  const expo = spawnExpo(
    ['start', '--web', '--localhost', '--port', `${ports.app}`, 'dev/browser'],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { EXPO_UNSTABLE_HEADLESS: '1' },
      interrupted,
    },
  );
  return whenListening(expo, ports);
}

/** Expo gets the terminal, for its QR code and its menu. */
export function startPhoneMetro(ports: Ports, interrupted: AbortSignal): Promise<Metro> {
  const expo = spawnExpo(
    ['start', '--dev-client', '--lan', '--port', `${ports.app}`, 'dev/phone'],
    {
      stdio: 'inherit',
      env: process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' },
      interrupted,
    },
  );
  return whenListening(expo, ports);
}

/** Metro bundles on demand, so ask for the page's scripts as a browser would. */
export async function buildWebBundle(ports: Ports): Promise<void> {
  const page = await (
    await fetch(localUrl(ports.app), { headers: { Accept: 'text/html' } })
  ).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1]?.replaceAll('&amp;', '&');
  const bundle = script ? await fetch(new URL(script, localUrl(ports.app))) : undefined;
  await bundle?.arrayBuffer();
  if (!bundle?.ok) throw new Error('The app could not be bundled. The reason is above.');
}
