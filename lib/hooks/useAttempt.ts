import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { reportError } from '@/lib/utils/reportError';

/** For a step that writes to the phone: tells the rider if it fails, and whether it worked. */
export function useAttempt(): (step: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  return (step) =>
    step.then(
      () => true,
      (error: unknown) => {
        reportError(error);
        toast.error(t('failures.storage'));
        return false;
      },
    );
}
