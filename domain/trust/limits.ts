import { HOUR_MS } from '../time';

/** Every share of a line reads all of its rider's areas. A cell that is marked private is one. */
export const MOST_PRIVATE_AREAS = 500;

/** A token outlives its account by an hour, so a purge is repeated once none can be left. */
export const LAST_PURGE_AFTER_MS = 2 * HOUR_MS;
