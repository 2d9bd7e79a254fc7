import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useSaveRoute } from '@/lib/hooks/useSaveRoute';
import { useSession } from '@/providers/contexts';

const SAVED_TOAST = 'routeSaved';
const AT_LIMIT = { reason: 'route_limit' } as const;

/** Only over the screen that asks for it, since a late refusal could come in the middle of a ride. */
export function usePaywallOnRefusal(): void {
  const navigation = useNavigation();
  const { outbox } = useSession();
  useEffect(
    () =>
      outbox.parcels.subscribe((now, before) => {
        const refused = now.some((one) => one.failure === AT_LIMIT.reason && !before.includes(one));
        if (!refused || !navigation.isFocused()) return;
        toast.dismiss(SAVED_TOAST);
        navigation.navigate('Paywall', AT_LIMIT);
      }),
    [navigation, outbox],
  );
}

/** Saves a route and says so, or opens the paywall if there is no room for it. */
export function useKeepRoute(): ReturnType<typeof useSaveRoute>['save'] {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { isFull, save } = useSaveRoute();
  usePaywallOnRefusal();
  return async (from, route) => {
    if (isFull) navigation.navigate('Paywall', AT_LIMIT);
    const saved = !isFull && (await save(from, route));
    if (saved) toast.success(t('saved'), { id: SAVED_TOAST });
    return saved;
  };
}
