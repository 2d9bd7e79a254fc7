import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';

import { useServices } from '@/providers/contexts';

/** A phone with no browser or mail app is shown the address instead. */
export function useOperatorLinks(): Record<'privacy' | 'childSafety' | 'email', () => void> {
  const { t } = useTranslation('settings');
  const { privacyUrl, childSafetyUrl, email } = useServices().operator;
  function open(url: string, address: string): void {
    Linking.openURL(url).catch(() => toast.error(t('operator.unopened', { address })));
  }
  return {
    privacy: () => open(privacyUrl, privacyUrl),
    childSafety: () => open(childSafetyUrl, childSafetyUrl),
    email: () => open(`mailto:${email}`, email),
  };
}
