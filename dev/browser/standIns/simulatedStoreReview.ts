import type { StoreReview } from '@/lib/ports/StoreReview';

import type { PhoneStore } from '../simulator/phoneStore';

export const simulatedStoreReview = (phone: PhoneStore): StoreReview => ({
  async ask() {
    phone.setState({ storeView: 'review sheet' });
    return true;
  },
  openPage: async () => phone.setState({ storeView: 'store page' }),
});
