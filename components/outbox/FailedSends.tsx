import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/providers/contexts';

import { Refused } from './Refused';

export function FailedSends(): ReactElement[] {
  return useStore(useSession().outbox.parcels)
    .filter((parcel) => parcel.failure)
    .map((parcel) => <Refused key={parcel.subject} parcel={parcel} />);
}
