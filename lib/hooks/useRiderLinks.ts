import { useNavigation } from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { riderIn, riderPath } from '@/domain/links';
import { useServices, useSession } from '@/providers/contexts';

/** Opens the profile that a link names, also one that was tapped before signing in. */
export function useRiderLinks(): void {
  const navigation = useNavigation();
  useEffect(() => {
    function open({ url }: { url: string | null }): void {
      const id = riderIn(url ?? '');
      if (id) navigation.navigate('Rider', { id });
    }
    open({ url: getLinkingURL() });
    clearInitialURL();
    const subscription = addEventListener('url', open);
    return () => subscription.remove();
  }, [navigation]);
}

/** Offers a link to the rider's own profile through the system's share sheet. */
export function useInvite(): () => void {
  const { t } = useTranslation('social');
  const { shareSheet } = useServices();
  const { riderId } = useSession();
  return () => {
    const link = createURL(riderPath(riderId));
    shareSheet
      .share({ message: t('invite.message', { link }) })
      .catch(() => toast.error(t('invite.failed')));
  };
}
