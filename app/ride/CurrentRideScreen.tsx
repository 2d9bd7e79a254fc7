import { type ReactElement, useState } from 'react';

import { Recorder } from '@/components/ride/Recorder';
import { RideSummary } from '@/components/ride/RideSummary';
import { UnkeptRide } from '@/components/ride/UnkeptRide';
import { isKept } from '@/domain/ride/ride';
import { useCurrentRide } from '@/lib/hooks/useCurrentRide';

import type { ScreenProps } from '../navigation/Stack';

/** The recorder, which becomes the summary when the ride finishes, by hand or by itself. */
export function CurrentRideScreen({ navigation }: ScreenProps<'CurrentRide'>): ReactElement | null {
  const current = useCurrentRide();
  // A saved ride is gone at once, but stays on the screen while that slides away.
  const [ride, setRide] = useState(current);
  if (current && current !== ride) setRide(current);

  const leave = (): void => navigation.popTo('Tabs');
  if (!ride) return null;
  const { verdict } = ride;
  if (!verdict) return <Recorder ride={ride} onMinimise={leave} />;
  if (!isKept(verdict.outcome)) return <UnkeptRide outcome={verdict.outcome} onDone={leave} />;
  return (
    <RideSummary
      ride={ride}
      figures={verdict}
      onSaved={() => navigation.popTo('Tabs', { screen: 'You' })}
      onDiscarded={leave}
      onCompose={() => navigation.navigate('Compose')}
    />
  );
}
