import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { useSession } from '@/providers/contexts';

import { usePreference } from './usePreferences';

/**
 * The server shows nobody a rider who shares with a clan that they are no longer in. This makes
 * the switch say so too.
 */
export function useClanAudience(): void {
  const { t } = useTranslation('clans');
  const [audience, setAudience] = usePreference('audience');
  const [sharing, setSharing] = usePreference('shareLive');
  const clanId = useStore(useSession().ties.state, ({ value, fresh }) =>
    fresh ? value.clanId : undefined,
  );
  const isLost = audience.kind === 'clan' && clanId !== undefined && clanId !== audience.id;

  const withdraw = useEffectEvent(async () => {
    // Off first, so that friends never get a position that was meant for the clan.
    if (!(await setSharing(false))) return;
    if (sharing)
      toast(t('sharingOff.title'), {
        description: t('sharingOff.body'),
        duration: Infinity,
        closeButton: true,
      });
    await setAudience({ kind: 'friends', id: null });
  });
  useEffect(() => {
    if (isLost) void withdraw();
  }, [isLost]);
}
