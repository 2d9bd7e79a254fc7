import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/time';
import type { Billing, Plan } from '@/lib/ports/Billing';
import { ofKind } from '@/lib/services/outbox/parcel';
import { reportError } from '@/lib/utils/reportError';
import { useSession } from '@/providers/contexts';

import { useRider } from './useRiders';

const ASK_AGAIN_MS = 3 * SECOND_MS;
/** An old price or status must never be shown as today's. */
const UNCACHED = { staleTime: 0, gcTime: 0 } as const;

type Step =
  { readonly kind: 'restore' | 'manage' } | { readonly kind: 'purchase'; readonly planId: string };
type Setback = 'refused' | 'nothingToRestore' | 'unreachable';

interface Subscription {
  /** `confirming` is between the store's yes and the server's, which alone opens the perks. */
  readonly state: 'free' | 'confirming' | 'subscribed';
  readonly plans: UseQueryResult<readonly Plan[]>;
  readonly underWay: Step['kind'] | null;
  readonly setback: Setback | null;
  take(step: Step): void;
}

async function setbackOf(billing: Billing, step: Step): Promise<Setback | null> {
  switch (step.kind) {
    case 'purchase':
      return (await billing.purchase(step.planId)) === 'refused' ? 'refused' : null;
    case 'restore':
      return (await billing.restore()).isSubscriber ? null : 'nothingToRestore';
    case 'manage':
      return billing.manage().then(() => null);
  }
}

export function useSubscription(billing: Billing): Subscription {
  const { riderId, outbox } = useSession();
  const { data: rider, refetch } = useRider(riderId, { fresh: true });
  const plans = useQuery({
    queryKey: ['billing', 'plans'],
    queryFn: () => billing.getPlans(),
    ...UNCACHED,
  });
  const store = useQuery({
    queryKey: ['billing', 'status'],
    queryFn: () => billing.getStatus(),
    ...UNCACHED,
  });
  const step = useMutation({
    mutationFn: (taken: Step) => setbackOf(billing, taken),
    onSuccess: () => void Promise.all([store.refetch(), refetch()]),
  });
  const unconfirmed = store.data?.isSubscriber ? 'confirming' : 'free';
  const state = rider?.isSubscriber ? 'subscribed' : unconfirmed;

  useEffect(() => {
    if (state !== 'confirming') return undefined;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [refetch, state]);

  useEffect(() => {
    if (state !== 'subscribed') return;
    for (const parcel of ofKind(outbox.parcels.getState(), 'route')) {
      if (parcel.failure === 'route_limit') outbox.retry(parcel).catch(reportError);
    }
  }, [outbox, state]);

  return {
    state,
    plans,
    underWay: step.isPending ? step.variables.kind : null,
    setback: step.isError ? 'unreachable' : (step.data ?? null),
    take: step.mutate,
  };
}
