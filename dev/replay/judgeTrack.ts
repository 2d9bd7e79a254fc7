import type { Fix } from '../../domain/ride/fix';
import { judgeRide } from '../../domain/ride/judge';
import { packFixes, unpackFixes } from '../../domain/ride/packedFixes';
import type { Verdict } from '../../domain/ride/ride';
import { rideUploadSchema } from '../../domain/ride/upload';

/** Judges a track as the server would, had it been uploaded as a ride without pauses. */
export function judgeTrack(track: readonly Fix[]): Verdict {
  const fixes = unpackFixes(packFixes(track));
  const from = fixes.reduce((earliest, { at }) => Math.min(earliest, at), Infinity);
  const to = fixes.reduce((latest, { at }) => Math.max(latest, at), 0);
  const legs = rideUploadSchema.shape.legs.safeParse([{ from, to }]);
  if (!legs.success) throw new Error(legs.error.issues.map(({ message }) => message).join('; '));
  return judgeRide(legs.data, fixes);
}
