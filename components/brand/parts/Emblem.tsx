import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MARK_PATH, MARK_SIZE } from '../mark';
import { place, type Spot } from './drawing';

/** The bird without its tile, centred on a spot. */
export function Emblem({ at, fill }: { at: Spot; fill: string }): ReactElement {
  const centred = `${place(at)} ${place([-MARK_SIZE / 2, -MARK_SIZE / 2])}`;
  return <Path transform={centred} d={MARK_PATH} fill={fill} fillRule="evenodd" />;
}
