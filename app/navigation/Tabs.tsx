import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import MapOutline from 'react-native-heroicons/outline/MapIcon';
import FeedOutline from 'react-native-heroicons/outline/NewspaperIcon';
import UserOutline from 'react-native-heroicons/outline/UserCircleIcon';
import MapSolid from 'react-native-heroicons/solid/MapIcon';
import FeedSolid from 'react-native-heroicons/solid/NewspaperIcon';
import UserSolid from 'react-native-heroicons/solid/UserCircleIcon';

import { NewsToast } from '@/components/inbox/NewsToast';
import { TabBar } from '@/components/layout/TabBar';
import { RideBar } from '@/components/ride/RideBar';
import type { Icon } from '@/components/ui/Icon';
import { useNews } from '@/lib/hooks/useInbox';
import { useIncomingLinks } from '@/lib/hooks/useLinks';
import { useSession } from '@/providers/contexts';

import { FeedScreen } from '../tabs/FeedScreen';
import { MapScreen } from '../tabs/MapScreen';
import { YouScreen } from '../tabs/YouScreen';
import type { ScreenProps, Screens } from './Stack';

const { Navigator, Screen } = createBottomTabNavigator<Screens>();

function tab(title: string, Idle: Icon, Active: Icon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, ...look }) => (focused ? <Active {...look} /> : <Idle {...look} />),
  };
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useSession();

  // A ride that was under way when the app last closed is offered back.
  useEffect(() => {
    if (recorder.ride.getState()) navigation.navigate('CurrentRide');
  }, [navigation, recorder]);
  useIncomingLinks();
  useNews(NewsToast);

  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} accessory={<RideBar />} />}
    >
      <Screen name="Map" component={MapScreen} options={tab(t('tabs.map'), MapOutline, MapSolid)} />
      <Screen
        name="Feed"
        component={FeedScreen}
        options={tab(t('tabs.feed'), FeedOutline, FeedSolid)}
      />
      <Screen
        name="You"
        component={YouScreen}
        options={tab(t('tabs.you'), UserOutline, UserSolid)}
      />
    </Navigator>
  );
}
