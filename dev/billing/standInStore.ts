import { httpsCallable } from 'firebase/functions';

import type { Backend } from '@/lib/api/backend';
import { request } from '@/lib/api/errors';
import type { Billing, Plan } from '@/lib/ports/Billing';
import type { KeyValueStore } from '@/lib/ports/KeyValueStore';

/** Shows the store's own sheet, with a button for each answer. Null if it is dismissed. */
export type StoreSheet = (question: string, answers: readonly string[]) => Promise<string | null>;

export const ANSWERS = { pay: 'Pay', refuse: 'Refuse the card', end: 'End it now' } as const;

const PLANS: readonly Plan[] = [
  { id: 'plus-month', period: 'month', price: '$2.99' },
  { id: 'plus-year', period: 'year', price: '$24.99' },
];

/** A store that charges nothing, and keeps each rider's receipt on this phone. */
export function standInStore(backend: Backend, storage: KeyValueStore, ask: StoreSheet): Billing {
  const receipt = (): string => `standInStore/${backend.auth.currentUser?.uid}`;
  const tellServer = (isSubscriber: boolean) =>
    request(() => httpsCallable(backend.functions, 'standInStore')(isSubscriber));
  const getStatus = async () => ({ isSubscriber: (await storage.getItem(receipt())) !== null });

  return {
    getStatus,
    getPlans: async () => PLANS,
    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) return 'refused';
      const question = `Subscribe for ${plan.price} a ${plan.period}? Nothing is charged.`;
      const answer = await ask(question, [ANSWERS.pay, ANSWERS.refuse]);
      if (answer !== ANSWERS.pay) return answer === null ? 'cancelled' : 'refused';
      await tellServer(true);
      await storage.setItem(receipt(), plan.id);
      return 'purchased';
    },
    async restore() {
      const status = await getStatus();
      if (status.isSubscriber) await tellServer(true);
      return status;
    },
    async manage() {
      if ((await ask('Let the subscription lapse?', [ANSWERS.end])) === null) return;
      await tellServer(false);
      await storage.multiRemove([receipt()]);
    },
  };
}
