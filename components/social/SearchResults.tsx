import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import { RiderAvatar } from '@/components/profile/RiderAvatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Unloaded } from '@/components/ui/Unloaded';
import { SIZE } from '@/constants/layout';
import { useRiderSearch } from '@/lib/hooks/useRiderSearch';
import { useInvite } from '@/lib/hooks/useShareLink';
import { useTies } from '@/lib/hooks/useTies';

export function SearchResults({ prefix }: { readonly prefix: string }): ReactElement {
  const { t } = useTranslation(['social', 'profile']);
  const navigation = useNavigation();
  const invite = useInvite();
  const { blocking } = useTies();
  const search = useRiderSearch(prefix);
  const found = search.data?.filter((rider) => !blocking.includes(rider.id));

  const outdated = search.isPlaceholderData && (search.isPaused || found?.length === 0);
  if (prefix && (!found || outdated))
    return <Unloaded query={search} failedTitle={t('search.failed')} rows={3} />;
  if (!prefix || !found?.length) {
    return (
      <EmptyState
        icon={UserGroupIcon}
        {...t(prefix ? 'search.none' : 'search.start', { returnObjects: true })}
      >
        <Button label={t('invite.action')} look="tonal" size="small" onPress={invite} />
      </EmptyState>
    );
  }
  return (
    <RowGroup>
      {found.map(({ id, displayName, handle, homeCity }) => (
        <Row
          key={id}
          picture={<RiderAvatar riderId={id} name={displayName} size={SIZE.touch} />}
          title={displayName}
          detail={t('profile:handleAndCity', { handle, city: homeCity.name })}
          onPress={() => navigation.navigate('Rider', { id })}
        />
      ))}
    </RowGroup>
  );
}
