import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ChatsOutline from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import MapOutline from 'react-native-heroicons/outline/MapIcon';
import FeedOutline from 'react-native-heroicons/outline/NewspaperIcon';
import MarketOutline from 'react-native-heroicons/outline/ShoppingBagIcon';
import UserOutline from 'react-native-heroicons/outline/UserCircleIcon';
import ChatsSolid from 'react-native-heroicons/solid/ChatBubbleLeftRightIcon';
import MapSolid from 'react-native-heroicons/solid/MapIcon';
import FeedSolid from 'react-native-heroicons/solid/NewspaperIcon';
import MarketSolid from 'react-native-heroicons/solid/ShoppingBagIcon';
import UserSolid from 'react-native-heroicons/solid/UserCircleIcon';

import { badgeText } from '@/components/chat/badgeText';
import { CallBar } from '@/components/chat/CallBar';
import { useRinging } from '@/components/chat/useRinging';
import { NewsToast } from '@/components/inbox/NewsToast';
import { guardScreen } from '@/components/layout/CrashGuard';
import { TabBar } from '@/components/layout/TabBar';
import { RideBar } from '@/components/ride/RideBar';
import type { Icon } from '@/components/ui/Icon';
import { useUnreadMessages } from '@/lib/hooks/useChats';
import { useIncomingLinks } from '@/lib/hooks/useLinks';
import { useNews } from '@/lib/hooks/useNews';
import { useSession } from '@/providers/contexts';

import { ChatsScreen } from '../tabs/ChatsScreen';
import { FeedScreen } from '../tabs/FeedScreen';
import { MapScreen } from '../tabs/MapScreen';
import { MarketScreen } from '../tabs/MarketScreen';
import { YouScreen } from '../tabs/YouScreen';
import type { ScreenProps, Screens } from './Stack';

const { Navigator, Screen } = createBottomTabNavigator<Screens>();

const UNDER_WAY = (
  <>
    <CallBar />
    <RideBar />
  </>
);

function tab(title: string, Idle: Icon, Active: Icon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, ...look }) => (focused ? <Active {...look} /> : <Idle {...look} />),
  };
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const { t } = useTranslation(['common', 'chat']);
  const { recorder } = useSession();
  const unread = useUnreadMessages();

  // A ride that was under way when the app last closed is offered back.
  useEffect(() => {
    if (recorder.ride.getState()) navigation.navigate('CurrentRide');
  }, [navigation, recorder]);
  useIncomingLinks();
  useNews(NewsToast);
  useRinging();

  const badge = unread > 0 && {
    tabBarBadge: badgeText(unread),
    tabBarAccessibilityLabel: t('chat:tabUnread', { count: unread }),
  };
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(bar) => <TabBar {...bar} accessory={UNDER_WAY} />}
    >
      <Screen name="Map" component={MapScreen} options={tab(t('tabs.map'), MapOutline, MapSolid)} />
      <Screen
        name="Feed"
        component={FeedScreen}
        options={tab(t('tabs.feed'), FeedOutline, FeedSolid)}
      />
      <Screen
        name="Chats"
        component={ChatsScreen}
        options={{ ...tab(t('tabs.chats'), ChatsOutline, ChatsSolid), ...badge }}
      />
      <Screen
        name="Market"
        component={MarketScreen}
        options={tab(t('tabs.market'), MarketOutline, MarketSolid)}
      />
      <Screen
        name="You"
        component={YouScreen}
        options={tab(t('tabs.you'), UserOutline, UserSolid)}
      />
    </Navigator>
  );
}
