import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/Dialog';
import { useSignOut } from '@/lib/hooks/useSignIn';
import { useSession } from '@/providers/contexts';

export function useConfirmedSignOut(): { signOut(): Promise<void>; readonly busy: boolean } {
  const { t } = useTranslation('settings');
  const { outbox, recorder } = useSession();
  const confirm = useConfirm();
  const { mutate, isPending } = useSignOut();

  async function signOut(): Promise<void> {
    const unsent = outbox.parcels.getState().length > 0 || recorder.ride.getState() !== null;
    const body = t(unsent ? 'signOut.bodyUnsent' : 'signOut.body');
    if (await confirm({ title: t('signOut.title'), body, action: t('signOut.action') })) mutate();
  }

  return { signOut, busy: isPending };
}
