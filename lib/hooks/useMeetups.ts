import { type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { isOver, type Meetup, type MeetupStatus, statusAt } from '@/domain/meetups/meetup';
import { useSession } from '@/providers/contexts';

import { restartPages } from './cachedPages';
import { useListenedQuery } from './useListenedQuery';
import { useNow } from './useNow';
import { type Paged, usePages } from './usePages';
import { useRequest } from './useRequest';
import { useTies } from './useTies';
import { useVicinity } from './useVicinity';

export const meetupKeys = {
  root: ['meetups'] as const,
  lists: () => [...meetupKeys.root, 'lists'] as const,
  one: (id: string) => [...meetupKeys.root, 'one', id] as const,
};

type ListOptions = Parameters<typeof usePages>[2];

export function useMeetup(id: string): UseQueryResult<Meetup | null> {
  const { api, riderId } = useSession();
  return useListenedQuery(
    meetupKeys.one(id),
    () => api.meetups.get(id),
    (watcher) => api.meetups.watch(id, watcher),
    (meetup) => meetup?.attendeeIds.includes(riderId) ?? false,
  );
}

export function useMeetupStatus(meetup: Meetup): MeetupStatus {
  return statusAt(meetup, useNow());
}

/** A cached list may hold meetups that have ended since. */
function useStillOn(paged: Paged<Meetup>): Paged<Meetup> {
  const now = useNow();
  return { ...paged, rows: paged.rows.filter((meetup) => !isOver(statusAt(meetup, now))) };
}

export function useNearbyMeetups({ enabled = true, ...options }: ListOptions = {}): Paged<Meetup> {
  const { meetups } = useSession().api;
  const { blocking } = useTies();
  const near = useVicinity();
  const paged = usePages<Meetup>(
    [...meetupKeys.lists(), 'near', near],
    async (after) => (near ? meetups.findMeetups({ near, after }) : { rows: [], next: null }),
    { ...options, enabled: enabled && near !== null },
  );
  const rows = paged.rows.filter(({ organiserId }) => !blocking.includes(organiserId));
  return useStillOn({ ...paged, rows });
}

/** Those that the rider is going to, wherever they are. */
export function useOwnMeetups(options: ListOptions = {}): Paged<Meetup> {
  const { meetups } = useSession().api;
  const client = useQueryClient();
  const { meetupIds = [] } = useTies();

  // Each is cached singly too, so that its meeting point opens without a connection.
  const readOne = (id: string) =>
    client.fetchQuery({
      queryKey: meetupKeys.one(id),
      queryFn: () => meetups.get(id),
      staleTime: 0,
    });

  async function read() {
    const found = (await Promise.all(meetupIds.map(readOne))).filter((meetup) => meetup !== null);
    return { rows: found.sort((a, b) => a.startsAt - b.startsAt), next: null };
  }
  return useStillOn(usePages([...meetupKeys.lists(), 'going', meetupIds], read, options));
}

/** A request that changes a meetup. It stays pending until the screen shows the change. */
export function useMeetupChange<Input = void>(
  id: string,
  send: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();
  const { ties } = useSession();
  return useRequest(send, () => {
    // The list of the rider's own meetups need not wait for the listener.
    void ties.refresh();
    void restartPages(client, meetupKeys.lists());
    return client.invalidateQueries({ queryKey: meetupKeys.one(id) }, { cancelRefetch: false });
  });
}
