import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { CurrentCall } from '@/lib/services/chat/currentCall';
import { createTelephone, type Telephone } from '@/lib/services/chat/telephone';
import type { RiderSession } from '@/lib/services/riderSession';
import type { Device } from '@/lib/services/Services';
import { useServices, useSession } from '@/providers/contexts';

import { isRiding } from './useInbox';

const telephones = new WeakMap<RiderSession, Telephone>();
const NO_CALL = createStore<CurrentCall | null>(() => null);

function telephoneOf(session: RiderSession, { voice, random }: Device): Telephone | null {
  if (voice && !telephones.has(session)) {
    const mayRing = (): boolean => !isRiding(session.recorder);
    telephones.set(session, createTelephone({ api: session.api.chat, voice, random, mayRing }));
  }
  return telephones.get(session) ?? null;
}

/** One for each session. Null where the app was handed no `VoiceTransport`. */
export function useTelephone(): Telephone | null {
  return telephoneOf(useSession(), useServices());
}

export function useCurrentCall(): CurrentCall | null {
  return useStore(useTelephone()?.call ?? NO_CALL);
}
