export const PROJECT_ID = 'demo-voltflock';

/** The first port of each use. They differ so that tests can run beside `npm run dev`. */
export const FIRST_PORTS = { dev: 8100, test: 8200, bench: 8300 } as const;

const SERVICES = [
  'app',
  /** The mailbox, map tiles, street routes, uploaded files and the push relay. */
  'tools',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'firestoreSocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'staff',
] as const;

export type Ports = Record<(typeof SERVICES)[number], number>;

/** All ports follow from any one, so a page or phone finds the rest from its own address. */
export function portsFrom(port: number, of: keyof Ports = 'app'): Ports {
  const appPort = port - SERVICES.indexOf(of);
  return Object.fromEntries(SERVICES.map((name, index) => [name, appPort + index])) as Ports;
}
