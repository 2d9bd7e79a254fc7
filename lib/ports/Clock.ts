/** The time that rides are recorded in, in milliseconds since 1970. Fixes carry the same time. */
export interface Clock {
  now(): number;
}
