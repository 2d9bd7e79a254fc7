import dayjs from 'dayjs';

import type { CallableInput } from '@/domain/callables';

import { CAST } from '../../riders/cast';
import { pastRide } from '../../riders/pastRides';
import type { Handle } from '../looks';
import type { Sample, Stage } from '../stage';

interface SampleMeetup extends Pick<
  CallableInput<'saveMeetup'>,
  'title' | 'description' | 'place' | 'capacity'
> {
  readonly by: Handle;
  readonly inDays: number;
  readonly hour: number;
  readonly going: readonly Handle[];
  /** The name under which the organiser's ride of a day ago becomes its route. */
  readonly route?: string;
}

const MEETUPS: readonly SampleMeetup[] = [
  {
    title: 'No-drop ride for newcomers',
    description: 'Slow, chatty and nobody gets left behind. Bring a helmet and a full battery.',
    place: { lat: 41.8838, lng: -87.63 },
    capacity: 15,
    by: 'siobhan',
    inDays: 1,
    hour: 11,
    going: ['amara_o', 'bea', 'hana_k'],
    route: 'South by the side streets',
  },
  {
    title: 'Brake and tyre clinic',
    description: 'One stand, one afternoon, so one guest at a time.',
    place: { lat: 41.8847, lng: -87.6476 },
    capacity: 2,
    by: 'tomek',
    inDays: 2,
    hour: 14,
    going: ['wei_on_wheels'],
  },
  {
    title: 'Bridges after dark',
    description:
      'We cross every bridge from the lake to Wolf Point. Lights front and back, please.',
    place: { lat: 41.8882, lng: -87.6246 },
    capacity: 30,
    by: 'yusuf_d',
    inDays: 5,
    hour: 21,
    going: ['loop_owl', 'volt_jules'],
  },
];

async function saveRoute(as: Stage['as'], by: Handle, name: string): Promise<string> {
  // Past rides go up in the background, and this one may not be there yet.
  const ride = pastRide(
    CAST.find(({ handle }) => handle === by)!,
    0,
  );
  await as(by).call('submitRide', ride);
  return (await as(by).call('saveRoute', { from: { kind: 'ride', id: ride.id }, name })).route.id;
}

// Meetups pass, so each week has its own.
const week = dayjs().startOf('week').format('YYYY-MM-DD');

export const samples: readonly Sample[] = MEETUPS.map(
  ({ by, inDays, hour, going, route, ...plan }, index) => {
    const id = `meetup-${week}-${index}`;
    return {
      id,
      async make({ as }) {
        const savedRouteId = route ? await saveRoute(as, by, route) : null;
        const startsAt = dayjs().add(inDays, 'day').hour(hour).startOf('hour').valueOf();
        await as(by).call('saveMeetup', {
          ...plan,
          id,
          startsAt,
          savedRouteId,
        });
        for (const handle of going) await as(handle).call('joinMeetup', { id });
      },
    };
  },
);
