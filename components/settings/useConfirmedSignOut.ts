import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useConfirm } from '@/components/ui/Dialog';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { useSignOut } from '@/lib/hooks/useSignIn';
import { useSession } from '@/providers/contexts';

export function useConfirmedSignOut(): { signOut(): Promise<void>; readonly busy: boolean } {
  const { t } = useTranslation(['settings', 'sharing']);
  const { outbox, publisher, recorder } = useSession();
  const confirm = useConfirm();
  const { mutateAsync, isPending } = useSignOut();

  async function signOut(): Promise<void> {
    const unsent = outbox.parcels.getState().length > 0 || recorder.ride.getState() !== null;
    const body = t(unsent ? 'signOut.bodyUnsent' : 'signOut.body');
    if (!(await confirm({ title: t('signOut.title'), body, action: t('signOut.action') }))) return;
    await mutateAsync();
    if (publisher.visibility.getState() === 'lingering') {
      toast.warning(t('sharing:visibility.lingering'), { duration: LIVE_LIMITS.goneAfterMs });
    }
  }

  return { signOut, busy: isPending };
}
