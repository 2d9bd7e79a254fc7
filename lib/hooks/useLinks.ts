import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { shallow } from 'zustand/vanilla/shallow';

import { destinationOf, pathTo, type Section } from '@/domain/links';
import { useServices, useSession } from '@/providers/contexts';

export function useOpenLink(): (link: string) => void {
  const navigation = useNavigation();
  function open<Name extends keyof ReactNavigation.RootParamList>(
    name: Name,
    params: ReactNavigation.RootParamList[Name],
  ): void {
    const top = navigation.getState()?.routes.at(-1);
    // Navigating would put one post in the place of another, and Back would skip the first.
    const isAnother = top?.name === name && !shallow<unknown>(top.params, params);
    navigation.dispatch(
      isAnother ? StackActions.push(name, params) : CommonActions.navigate(name, params),
    );
  }
  const screens: Record<Section, (id: string) => void> = {
    riders: (id) => open('Rider', { id }),
    meetups: (id) => open('Meetup', { id }),
    clans: (id) => open('Clan', { id }),
    listings: (id) => open('Listing', { id }),
    chats: (id) => open('Chat', { id }),
    posts: (id) => open('Post', { id }),
    routes: (id) => open('Route', { kind: 'sharedRoute', id }),
  };
  return (link) => {
    const destination = destinationOf(link);
    if (destination) screens[destination.section](destination.id);
  };
}

/** Opens what a link or a tapped alert leads to, also one that was tapped before signing in. */
export function useIncomingLinks(): void {
  const { alerts } = useServices();
  const open = useEffectEvent(useOpenLink());
  useEffect(() => {
    open(getLinkingURL() ?? '');
    clearInitialURL();
    const subscription = addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  }, []);
  useEffect(() => alerts.onOpen((link) => open(link)), [alerts]);
}

/** Offers a link through the system's share sheet, alone or worded. */
export function useShareLink(): (
  section: Section,
  id: string,
  word?: (link: string) => string,
) => void {
  const { t } = useTranslation('social');
  const { operator, shareSheet } = useServices();
  return (section, id, word = String) => {
    const message = word(operator.linkBase + pathTo(section, id));
    shareSheet.share({ message }).catch(() => toast.error(t('invite.failed')));
  };
}

export function useInvite(): () => void {
  const { t } = useTranslation('social');
  const { riderId } = useSession();
  const share = useShareLink();
  return () => share('riders', riderId, (link) => t('invite.message', { link }));
}
