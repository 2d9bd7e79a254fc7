import { networkInterfaces } from 'node:os';
import { z } from 'zod';

import { type Ports, portsFrom, PROJECT_ID } from '../ports';

export const LOOPBACK = '127.0.0.1';
export const EVERY_INTERFACE = '0.0.0.0';

const firstPortSchema = z.coerce.number().int().min(1024).max(65_000);

/** VOLTFLOCK_PORT moves a whole stack, so that several can run at once. */
export function choosePorts(usualFirstPort: number): Ports {
  const chosen = firstPortSchema.safeParse(process.env.VOLTFLOCK_PORT || usualFirstPort);
  if (!chosen.success)
    throw new Error(`VOLTFLOCK_PORT is no usable port.\n${z.prettifyError(chosen.error)}`);
  return portsFrom(chosen.data);
}

export const localUrl = (port: number, path = ''): string => `http://${LOOPBACK}:${port}${path}`;

/** For browsers, some of whose features need a host name. */
export const pageUrl = (port: number): string => `http://localhost:${port}`;

/** Expo's own variable names this computer where it is on several networks. */
function addressOnNetwork(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((one) => one?.family === 'IPv4' && !one.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || (outward?.address ?? LOOPBACK);
}

/** Where an app finds a server that listens on `host`. */
export const reachableUrl = (port: number, host: string): string =>
  `http://${host === EVERY_INTERFACE ? addressOnNetwork() : host}:${port}`;

export function functionUrl(ports: Ports, name: string): string {
  return localUrl(ports.functions, `/${PROJECT_ID}/us-central1/${name}`);
}
