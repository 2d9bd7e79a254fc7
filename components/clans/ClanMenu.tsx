import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';

import { LeaveIcon } from '@/components/ui/arrows';
import { useConfirm } from '@/components/ui/Dialog';
import { Menu } from '@/components/ui/Menu';
import type { Clan } from '@/domain/clans/clan';
import { useRosterChange } from '@/lib/hooks/useClans';
import { useShareLink } from '@/lib/hooks/useShareLink';
import { useSession } from '@/providers/contexts';

export function ClanMenu({ clan }: { readonly clan: Clan }): ReactElement {
  const { id, name, leaderId, memberIds } = clan;
  const { t } = useTranslation(['clans', 'social']);
  const navigation = useNavigation();
  const { riderId } = useSession();
  const confirm = useConfirm();
  const share = useShareLink();
  const change = useRosterChange(() => navigation.isFocused() && navigation.goBack());
  const leads = leaderId === riderId;

  async function leave(): Promise<void> {
    const role = memberIds.length === 1 ? 'last' : leads ? 'leader' : 'member';
    const question = {
      title: t('leave.title', { name }),
      body: t(`leave.${role}`),
      action: t('leave.action'),
    };
    if (await confirm(question)) change.mutate({ step: 'dropMember', clanId: id, riderId });
  }

  // A clan is no one rider's, so there is nobody to block here. Each member's row offers that.
  const report = (): void =>
    navigation.navigate('Report', {
      riderId: '',
      name,
      target: { targetType: 'clan', targetId: id },
    });

  return (
    <Menu
      label={t('menu')}
      look="tonal"
      items={[
        { label: t('share'), icon: ShareIcon, onPress: () => share('clans', id) },
        memberIds.includes(riderId) && {
          label: t('leave.action'),
          icon: LeaveIcon,
          danger: true,
          onPress: leave,
        },
        !leads && {
          label: t('social:report.action'),
          icon: FlagIcon,
          danger: true,
          onPress: report,
        },
      ]}
    />
  );
}
