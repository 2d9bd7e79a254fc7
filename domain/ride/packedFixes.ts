import { SECOND_MS } from '../time';
import type { Fix } from './fix';
import { RIDE_LIMITS } from './limits';
import { createVarintReader, writeSigned, writeUnsigned } from './varint';

// Unsent rides wait on phones in this format (see docs/ride-judging.md), so it must stay readable.
const FLAG = { hasAccuracy: 1, hasSpeed: 2, atRest: 4, spoofed: 8, startsChunk: 16 } as const;
const ALL_FLAGS = 31;
const STEPS_PER_DEGREE = 1e6;
const STEPS_PER_MPS = 10;
const USUAL_INTERVAL_MS = SECOND_MS;

const LATEST_TIME = 2 ** 47;
const LARGEST_ACCURACY_M = 10_000;
const LARGEST_SPEED_MPS = 1000;
const MOST_FIXES = RIDE_LIMITS.longestMs / RIDE_LIMITS.closestFixesMs + 1;

/** A fix in whole numbers. */
type Row = Readonly<Record<'flags' | 'at' | 'lat' | 'lng' | 'accuracy' | 'speed', number>>;
const ORIGIN: Row = { flags: 0, at: 0, lat: 0, lng: 0, accuracy: 0, speed: 0 };

export class MalformedFixesError extends Error {
  override readonly name = 'MalformedFixesError';
}

function fail(cause: string): never {
  throw new MalformedFixesError(`Malformed fixes: ${cause}`);
}

/** Whether a fix can be packed. It may still be too inaccurate to count. */
export function isWellFormed(fix: Fix): boolean {
  return (
    fix.at >= 0 &&
    fix.at <= LATEST_TIME &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lng) <= 180 &&
    (fix.accuracyM === null || Number.isFinite(fix.accuracyM)) &&
    (fix.speedMps === null || Number.isFinite(fix.speedMps))
  );
}

/** Adding zero turns -0, which the format cannot hold, into 0. */
const whole = (value: number): number => Math.round(value) + 0;

/** An unknown accuracy or speed keeps its last value, so that the next difference is small. */
function toRow(fix: Fix, last: Row): Row {
  const { accuracyM, speedMps } = fix;
  const hasAccuracy = accuracyM !== null;
  const hasSpeed = speedMps !== null && speedMps >= 0;
  return {
    flags:
      (hasAccuracy ? FLAG.hasAccuracy : 0) |
      (hasSpeed ? FLAG.hasSpeed : 0) |
      (fix.atRest ? FLAG.atRest : 0) |
      (fix.spoofed ? FLAG.spoofed : 0),
    at: whole(fix.at),
    lat: whole(fix.lat * STEPS_PER_DEGREE),
    lng: whole(fix.lng * STEPS_PER_DEGREE),
    // Rounding up keeps every accuracy on its own side of both 0 and the 30 m limit.
    accuracy: hasAccuracy
      ? Math.ceil(Math.min(Math.max(accuracyM, 0), LARGEST_ACCURACY_M))
      : last.accuracy,
    speed: hasSpeed ? whole(Math.min(speedMps, LARGEST_SPEED_MPS) * STEPS_PER_MPS) : last.speed,
  };
}

function toFix(row: Row): Fix {
  return {
    at: row.at,
    lat: row.lat / STEPS_PER_DEGREE,
    lng: row.lng / STEPS_PER_DEGREE,
    accuracyM: row.flags & FLAG.hasAccuracy ? row.accuracy : null,
    speedMps: row.flags & FLAG.hasSpeed ? row.speed / STEPS_PER_MPS : null,
    ...(row.flags & FLAG.atRest ? { atRest: true } : null),
    ...(row.flags & FLAG.spoofed ? { spoofed: true } : null),
  };
}

/** The fix as the server will see it after packing and unpacking. */
export function roundFix(fix: Fix): Fix {
  return toFix(toRow(fix, ORIGIN));
}

/** Packed strings can be joined: each starts afresh. */
export function packFixes(fixes: readonly Fix[]): string {
  let last = ORIGIN;
  const packed = fixes.map((fix, index) => {
    if (!isWellFormed(fix)) fail(`fix ${index + 1} is out of range`);
    const row = toRow(fix, last);
    const text =
      writeUnsigned(row.flags | (index === 0 ? FLAG.startsChunk : 0)) +
      writeSigned(row.at - last.at - USUAL_INTERVAL_MS) +
      writeSigned(row.lat - last.lat) +
      writeSigned(row.lng - last.lng) +
      (row.flags & FLAG.hasAccuracy ? writeSigned(row.accuracy - last.accuracy) : '') +
      (row.flags & FLAG.hasSpeed ? writeSigned(row.speed - last.speed) : '');
    last = row;
    return text;
  });
  return packed.join('');
}

export function unpackFixes(packed: string): Fix[] {
  if (packed.length > RIDE_LIMITS.mostPackedChars) fail('the text is longer than any ride');
  const reader = createVarintReader(packed, fail);
  const fixes: Fix[] = [];
  let row: Row | null = null;
  while (!reader.atEnd()) {
    if (fixes.length >= MOST_FIXES) fail('there are more than a ride can hold');
    const flags = reader.unsigned();
    if (flags > ALL_FLAGS) fail(`fix ${fixes.length + 1} has unknown flags`);
    const last: Row = flags & FLAG.startsChunk ? ORIGIN : (row ?? fail('the start is missing'));
    row = {
      flags,
      at: last.at + USUAL_INTERVAL_MS + reader.signed(),
      lat: last.lat + reader.signed(),
      lng: last.lng + reader.signed(),
      accuracy: last.accuracy + (flags & FLAG.hasAccuracy ? reader.signed() : 0),
      speed: last.speed + (flags & FLAG.hasSpeed ? reader.signed() : 0),
    };
    const fix = toFix(row);
    if (!isWellFormed(fix) || row.accuracy < 0 || row.speed < 0) {
      fail(`fix ${fixes.length + 1} is out of range`);
    }
    fixes.push(fix);
  }
  return fixes;
}
