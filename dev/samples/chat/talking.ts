import type { RestAccount } from '../../riders/RestAccount';
import { HANDLES } from '../looks';
import type { Stage } from '../stage';

export const sampleRider = ({ as }: Stage, uid: string | null): RestAccount | undefined =>
  HANDLES.map(as).find((account) => account.uid === uid);

/** Saying it again under the same id adds nothing. */
export const say = (by: RestAccount, conversationId: string, id: string, text: string) =>
  by.call('sendMessage', { id, conversationId, text, photo: null, routeId: null, listingId: null });
