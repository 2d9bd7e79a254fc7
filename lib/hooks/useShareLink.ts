import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { pathTo, type Section } from '@/domain/links';
import { useServices, useSession } from '@/providers/contexts';

/** Offers a link through the system's share sheet, alone or worded. */
export function useShareLink(): (
  section: Section,
  id: string,
  word?: (link: string) => string,
) => void {
  const { t } = useTranslation('social');
  const { operator, shareSheet } = useServices();
  return (section, id, word = String) => {
    const message = word(operator.linkBase + pathTo(section, id));
    shareSheet.share({ message }).catch(() => toast.error(t('invite.failed')));
  };
}

export function useInvite(): () => void {
  const { t } = useTranslation('social');
  const { riderId } = useSession();
  const share = useShareLink();
  return () => share('riders', riderId, (link) => t('invite.message', { link }));
}
