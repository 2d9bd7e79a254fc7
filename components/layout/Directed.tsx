import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Direction } from '@/domain/direction';

interface Props extends ViewProps {
  readonly dir: Direction;
  readonly lang?: string;
}

/** Lays out all that it holds in one direction. A phone goes by the style, a browser by `dir`. */
export function Directed({ style, ...view }: Props): ReactElement {
  return <View collapsable={false} {...view} style={[style, { direction: view.dir }]} />;
}
