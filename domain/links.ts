import { idSchema } from './id';

export const riderPath = (riderId: string): string => `riders/${riderId}`;

/** The rider that a link leads to, whatever its scheme and host. */
export function riderIn(url: string): string | null {
  return idSchema.safeParse(/\/riders\/([^/?#]+)/.exec(url)?.[1]).data ?? null;
}
