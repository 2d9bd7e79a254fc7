import type { ComponentType, ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { ColorScheme } from '@/constants/colors';
import { INKS } from '@/constants/illustration';

import { CANVAS, type SceneProps } from './parts/drawing';
import { NearbyScene } from './scenes/NearbyScene';
import { PrivateScene } from './scenes/PrivateScene';
import { RankScene } from './scenes/RankScene';
import { RecordScene } from './scenes/RecordScene';

export const WELCOME_SCENES = ['nearby', 'record', 'rank', 'private'] as const;
type WelcomeScene = (typeof WELCOME_SCENES)[number];

const SCENES: Record<WelcomeScene, ComponentType<SceneProps>> = {
  nearby: NearbyScene,
  record: RecordScene,
  rank: RankScene,
  private: PrivateScene,
};

interface Props {
  scene: WelcomeScene;
  scheme: ColorScheme;
}

/** Fills its parent, and is cropped about its centre to do so. */
export function WelcomePicture({ scene, scheme }: Props): ReactElement {
  const Scene = SCENES[scene];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Scene ink={INKS[scheme]} night={scheme === 'dark'} />
    </Svg>
  );
}
