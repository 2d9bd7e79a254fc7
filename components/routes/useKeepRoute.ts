import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useSaveRoute } from '@/lib/hooks/useRoutes';

/** Saves a route and says so, or says why there is no room for it. */
export function useKeepRoute(): ReturnType<typeof useSaveRoute>['save'] {
  const { t } = useTranslation(['routes', 'common']);
  const { isFull, save } = useSaveRoute();
  return async (from, route) => {
    if (isFull) toast.error(t('common:failures.route_limit'));
    const saved = !isFull && (await save(from, route));
    if (saved) toast.success(t('saved'));
    return saved;
  };
}
