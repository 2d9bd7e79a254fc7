import { createHmac } from 'node:crypto';

/** What the file server and the dev vault must agree on. */
export interface FileServerSettings {
  /** The tools server, by an address that the app can reach. */
  readonly origin: string;
  readonly folder: string;
  readonly secret: string;
}

export const MEDIA_PATH = '/media';

export const mediaUrl = ({ origin }: Pick<FileServerSettings, 'origin'>): string =>
  `${origin}${MEDIA_PATH}`;

interface Terms {
  readonly key: string;
  readonly type: string | undefined;
  readonly bytes: number;
  readonly until: number;
}

export function signatureOf({ key, type, bytes, until }: Terms, secret: string): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([key, type, bytes, until]))
    .digest('hex');
}
