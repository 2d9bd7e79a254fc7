import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';
import { Linking } from 'react-native';

import type { StoreReview } from '@/lib/ports/StoreReview';

const page = storeUrl();

export const expoStoreReview: StoreReview = {
  async ask() {
    if (!(await isAvailableAsync())) return false;
    // Android rejects when the Play Store will not start the review.
    return requestReview().then(
      () => true,
      () => false,
    );
  },
  openPage: page ? () => Linking.openURL(page) : undefined,
};
