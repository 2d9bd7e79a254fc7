import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useId, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import type { Media } from '@/domain/media/media';
import type { Playback } from '@/lib/stores/playback';
import { useServices, useSession } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';

type Autoplay = Playback['autoplay'];

/** The videos that would play. Only the first does: players exhaust Android's decoders. */
const contenders = createStore<readonly string[]>(() => []);

export function useAutoplayChoice(): [Autoplay, (autoplay: Autoplay) => void] {
  const { playback } = useSession();
  return [useStore(playback).autoplay, (autoplay) => playback.setState({ autoplay })];
}

/** Whether a video in a list is the one that plays now. */
export function useAutoplay(inView: boolean): boolean {
  const { network } = useServices();
  const [choice] = useAutoplayChoice();
  const [onMobileData, setOnMobileData] = useState(true);
  const still = useReducedMotion();
  const onScreen = useIsOnScreen();
  const id = useId();
  const allowed = choice === 'always' || (choice === 'wifi' && !onMobileData && !still);
  const wanted = inView && onScreen && allowed;

  useEffect(() => network.watchMobileData(setOnMobileData), [network]);
  useEffect(() => {
    if (!wanted) return;
    contenders.setState((ids) => [...ids, id], true);
    return () => contenders.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id, wanted]);

  return useStore(contenders, ([first]) => first === id) && wanted;
}

function setSound(player: VideoPlayer, sound: boolean): void {
  player.muted = !sound;
  player.keepScreenOnWhilePlaying = sound;
}

/** A looping player that starts once it can, and is released with its component. */
export function usePlayer(
  video: Media,
  sound: boolean,
): { player: VideoPlayer; status: VideoPlayerStatus } {
  const uri = useSession().shelf.uriOf(video.url);
  const player = useVideoPlayer({ uri, useCaching: uri.startsWith('http') }, (created) => {
    created.loop = true;
    // A silent video leaves the rider's music playing.
    created.audioMixingMode = 'auto';
    setSound(created, sound);
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const started = useRef(false);

  useEffect(() => setSound(player, sound), [player, sound]);
  useEffect(() => {
    // It is ready anew after each seek, which must not undo a pause.
    if (started.current || ![status, player.status].includes('readyToPlay')) return;
    started.current = true;
    player.play();
  }, [player, status]);

  return { player, status };
}
