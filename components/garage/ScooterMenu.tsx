import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { useSafetyItems } from '@/components/social/useSafetyItems';
import { useConfirm } from '@/components/ui/Dialog';
import { Menu } from '@/components/ui/Menu';
import type { Scooter } from '@/domain/garage/scooter';
import { useDeleteScooter } from '@/lib/hooks/useGarage';
import { useSession } from '@/providers/contexts';

interface Props {
  readonly scooter: Scooter;
  readonly editable: boolean;
}

export function ScooterMenu({ scooter: { id, userId }, editable }: Props): ReactElement {
  const { t } = useTranslation(['garage', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useDeleteScooter();
  const safety = useSafetyItems(userId, { onBlocked: navigation.goBack });
  const isOwn = userId === useSession().riderId;

  const edit = (): void => navigation.navigate('EditScooter', { id });
  async function remove(): Promise<void> {
    if (await confirm(t('delete', { returnObjects: true }))) deletion.mutate({ id });
  }

  const own = [
    editable && { label: t('common:edit'), icon: PencilIcon, onPress: edit },
    { label: t('common:delete'), icon: TrashIcon, danger: true, onPress: remove },
  ];
  return <Menu label={t('menu')} items={isOwn ? own : safety} />;
}
