import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { type Outfit, OUTFITS } from '@/constants/illustration';

import { pen, place, type SceneProps, type Spot } from './drawing';
import { Scooter } from './Scooter';

interface Props extends SceneProps {
  at: Spot;
  outfit: Outfit;
  wears?: 'backpack' | 'ponytail';
  /** A further transform about the ground between the wheels, for a slope. */
  lean?: string;
}

/** A helmeted rider on a scooter, 200 units tall, heading east. */
export function Rider({
  ink,
  night,
  at,
  outfit,
  wears = 'backpack',
  lean = '',
}: Props): ReactElement {
  const { jacket, sleeve, helmet, skin, hair, bag } = OUTFITS[outfit];
  return (
    <G transform={`${place(at)} ${lean}`}>
      <Path d="M3-151L18-133L33-126" {...pen(sleeve, 9)} />
      <Scooter ink={ink} night={night} />

      <Path d="M-25-110H-3L-6-69Q-6-65-8-62L-23-30L-32-33L-21-69Z" fill={ink.trousersShade} />
      <Path d="M-32-34L-23-31L-14-27Q-11-25-11-21H-33Q-36-22-35-26Z" fill={ink.white} />
      <Path
        d="M-26-112H1L14-73Q15-69 14-65L7-31H-3L-2-67L-22-94Q-28-102-26-112Z"
        fill={ink.trousers}
      />
      <Path d="M-3-32H7L17-27Q20-25 20-21H-2Q-5-22-4-26Z" fill={ink.white} />

      {wears === 'backpack' ? (
        <Path d="M-10-158Q-26-164-31-150L-37-131Q-39-123-31-121L-18-118Z" fill={bag} />
      ) : (
        <Path d="M-2-181Q-12-184-19-178T-35-175Q-28-163-16-167T1-172Z" fill={hair} />
      )}
      <Path d="M6-172L2-159" {...pen(skin, 9)} />
      <Path
        d="M-14-153Q-10-165 2-163Q14-160 13-147L3-108Q-12-103-28-110Q-24-132-14-153Z"
        fill={jacket}
      />
      <Path d="M-1-150L8-128L25-124" {...pen(sleeve, 10.5)} />
      <Circle cx={33} cy={-123} r={5} fill={skin} />

      <Circle cx={5} cy={-179} r={10} fill={hair} />
      <Path d="M4-184H19L22-176L19.5-175Q19-166 12-166Q3-167 2-176Z" fill={skin} />
      <Circle cx={15.5} cy={-178.5} r={1.3} fill={ink.tyre} />
      <Path d="M4-181L11-166.5" {...pen(ink.tyre, 1.2)} />
      <Path d="M-7-177C-10-201 19-204 22-186L27-183H9Q2-178-7-177Z" fill={helmet} />
      <Path d="M0-190Q5-195 12-193" {...pen(ink.teal, 2)} />
    </G>
  );
}
