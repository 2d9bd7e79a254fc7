import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { useConfirmedSignOut } from './useConfirmedSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings');
  const { signOut, busy } = useConfirmedSignOut();
  return <Button label={t('signOut.action')} look="plainDanger" busy={busy} onPress={signOut} />;
}
