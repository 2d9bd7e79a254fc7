import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { isStanding } from '@/domain/groupRide/summary';

import type { Handler } from '../core/callable';
import { refusal } from '../core/refusal';
import { unlessChanged } from '../core/unchanged';
import { keyOf, openStored, requireAttending } from './attendance';

/** A repeat changes nothing, so that it alerts nobody twice. */
export const signalGroup: Handler<'signalGroup'> = async (server, { meetupId, kind }, caller) => {
  const { viewer, meetup } = await requireAttending(server, meetupId, caller);
  const stored = await openStored(server, meetup);
  const key = keyOf(server, meetup, viewer.uid);
  const at = server.clock.now();
  const sent = stored.data()?.signals?.[key];
  if (sent?.kind === kind && isStanding(sent, at)) return { signal: sent };

  const signal = kind && { kind, at };
  const write = stored.ref.update(new FieldPath('signals', key), signal ?? FieldValue.delete());
  if (!(await unlessChanged(write))) throw refusal('meetup_closed');
  return { signal };
};
