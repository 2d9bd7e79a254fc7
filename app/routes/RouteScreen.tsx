import type { ReactElement } from 'react';

import { OwnRoute } from '@/components/routes/OwnRoute';
import { PostedTrack } from '@/components/routes/PostedTrack';
import { RouteOfOther } from '@/components/routes/RouteOfOther';

import type { ScreenProps } from '../navigation/Stack';

const VIEWS = { route: OwnRoute, post: PostedTrack, sharedRoute: RouteOfOther } as const;

export function RouteScreen({ route: { params } }: ScreenProps<'Route'>): ReactElement {
  const Shown = VIEWS[params.kind];
  return <Shown id={params.id} />;
}
