import type { StoreReview } from '@/lib/ports/StoreReview';

import type { PhoneStore } from '../simulator/phoneStore';

export const simulatedStoreReview = (_: PhoneStore): StoreReview => ({});
