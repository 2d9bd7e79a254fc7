import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useVisibility } from '@/lib/hooks/useSharing';

import { VISIBILITY_LOOKS } from './visibilityLooks';

/** During a shared ride, says who can see the rider on screens that have no other place for it. */
export function VisibilityBanner(): ReactElement | null {
  const { visibility, told } = useVisibility();
  if (visibility === 'off' || visibility === 'no_ride') return null;
  return <Chip banner {...VISIBILITY_LOOKS[visibility]} label={told} />;
}
