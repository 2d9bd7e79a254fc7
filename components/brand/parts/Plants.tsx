import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { type PartProps, pen, place } from './drawing';

export function Tree({ ink, at }: PartProps): ReactElement {
  return (
    <G transform={place(at)}>
      <Path d="M0-62C11-62 19-44 19-32A19 19 0 0 1-19-32C-19-44-11-62 0-62Z" fill={ink.leaf} />
      <Path d="M0-62C11-62 19-44 19-32A19 19 0 0 1 0-13Z" fill={ink.leafShade} />
      <Path d="M0-1V-38M0-22L-7-29" {...pen(ink.trunk, 2.6)} />
    </G>
  );
}

export function Pine({ ink, at }: PartProps): ReactElement {
  return (
    <G transform={place(at)}>
      <Path d="M0-1V-12" {...pen(ink.trunk, 3)} />
      <Path d="M0-58L12-33H7L17-9H-17L-7-33H-12Z" fill={ink.leafShade} />
      <Path d="M0-58L12-33H7L17-9H0Z" fill={ink.deepLeaf} />
    </G>
  );
}

/** Shrubs that frame the two lower corners of the canvas. */
export function Shrubs({ ink }: Pick<PartProps, 'ink'>): ReactElement {
  return (
    <G>
      <Path
        d="M0 398A34 34 0 0 1 52 420A26 26 0 0 1 92 440A22 22 0 0 1 122 460H0ZM360 404A30 30 0 0 0 312 426A24 24 0 0 0 276 446A18 18 0 0 0 252 460H360Z"
        fill={ink.leafShade}
      />
      <Path
        d="M0 428A24 24 0 0 1 38 442A22 22 0 0 1 70 460H0ZM360 432A22 22 0 0 0 326 446A18 18 0 0 0 300 460H360Z"
        fill={ink.deepLeaf}
      />
    </G>
  );
}
