import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { destinationOf, type Section } from '@/domain/links';
import { useServices } from '@/providers/contexts';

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
