import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { useSafetyItems } from '@/components/social/useSafetyItems';
import { useConfirm } from '@/components/ui/Dialog';
import { Menu } from '@/components/ui/Menu';
import type { Listing } from '@/domain/market/listing';
import { useDeleteListing } from '@/lib/hooks/useMarket';
import { useShareLink } from '@/lib/hooks/useShareLink';
import { useSession } from '@/providers/contexts';

export function ListingMenu({ listing }: { readonly listing: Listing }): ReactElement {
  const { id, sellerId } = listing;
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const share = useShareLink();

  function leave(): void {
    // The rider may have gone back already while the server was answering.
    if (navigation.isFocused()) navigation.goBack();
  }
  const deletion = useDeleteListing(leave);
  const target = { targetType: 'listing', targetId: id } as const;
  const safety = useSafetyItems(sellerId, { target, onBlocked: leave });

  async function remove(): Promise<void> {
    if (await confirm(t('selling.delete', { returnObjects: true }))) deletion.mutate(id);
  }

  const own = [
    {
      label: t('common:edit'),
      icon: PencilIcon,
      onPress: () => navigation.navigate('EditListing', { id }),
    },
    { label: t('common:delete'), icon: TrashIcon, danger: true, onPress: remove },
  ];
  const items = [
    { label: t('detail.share'), icon: ShareIcon, onPress: () => share('listings', id) },
    ...(sellerId === useSession().riderId ? own : safety),
  ];
  return <Menu label={t('detail.menu')} look="tonal" items={items} />;
}
