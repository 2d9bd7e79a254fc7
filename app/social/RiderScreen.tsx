import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { ClanOfRider } from '@/components/clans/ClanOfRider';
import { PostList } from '@/components/feed/PostList';
import { GarageOfRider } from '@/components/garage/GarageOfRider';
import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { Badges } from '@/components/profile/Badges';
import { RiderProfile } from '@/components/profile/RiderProfile';
import { RiderActions } from '@/components/social/RiderActions';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { WorldOfRider } from '@/components/world/WorldOfRider';
import { pathTo } from '@/domain/links';
import { useReading } from '@/lib/hooks/useInbox';
import { useIsShutOut } from '@/lib/hooks/useRiders';
import { useTimeline } from '@/lib/hooks/useTimeline';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function RiderScreen({ navigation, route }: ScreenProps<'Rider'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation(['map', 'feed']);
  const isOwn = id === useSession().riderId;
  const posts = useTimeline({ kind: 'profile', of: id });
  const isShown = !useIsShutOut(id);
  useReading(pathTo('riders', id));

  return (
    <PageFrame grouped top={<TopBar title={t('profile')} />}>
      <PostList
        paged={posts}
        header={
          <>
            <Card>
              <RiderProfile riderId={id}>
                {(rider) => (
                  <>
                    <Badges badges={rider.badges} />
                    {!isOwn && <RiderActions rider={rider} onBlocked={navigation.goBack} />}
                  </>
                )}
              </RiderProfile>
            </Card>
            {isShown && (
              <>
                <ClanOfRider riderId={id} />
                <WorldOfRider riderId={id} />
                <GarageOfRider riderId={id} />
              </>
            )}
          </>
        }
        empty={
          isShown && (
            <EmptyState icon={PhotoIcon} {...t('feed:empty.profile', { returnObjects: true })} />
          )
        }
      />
    </PageFrame>
  );
}
