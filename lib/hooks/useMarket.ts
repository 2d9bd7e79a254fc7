import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { CallableInput } from '@/domain/callables';
import { blurPlace, isForSale, type Listing, type Offer } from '@/domain/market/listing';
import type { MarketFilter } from '@/domain/market/search';
import { MINUTE_MS } from '@/domain/time';
import { useSession } from '@/providers/contexts';

import { findRow, restartPages, rewritePages } from './cachedPages';
import { useFormUpload } from './useMedia';
import { useNow } from './useNow';
import { type Paged, usePages } from './usePages';
import { useRequest } from './useRequest';
import { useTies } from './useTies';

const marketKeys = {
  root: ['market'] as const,
  lists: () => [...marketKeys.root, 'lists'] as const,
  found: (filter: MarketFilter) => [...marketKeys.lists(), 'found', filter] as const,
  own: () => [...marketKeys.lists(), 'own'] as const,
  listing: (id: string) => [...marketKeys.root, 'listing', id] as const,
};

/** Null takes the listing out. */
function updateLists(client: QueryClient, id: string, listing: Listing | null): void {
  rewritePages<Listing>(client, marketKeys.lists(), (rows) =>
    rows.flatMap((row) => (row.id === id ? (listing ?? []) : row)),
  );
}

/** After the seller's own change. Only the server knows which searches now find it, and where. */
function settleListing(client: QueryClient, id: string, listing: Listing | null): void {
  void client.cancelQueries({ queryKey: marketKeys.listing(id) });
  client.setQueryData(marketKeys.listing(id), listing);
  updateLists(client, id, listing);
  void restartPages(client, marketKeys.lists());
}

export function useFoundListings(filter: MarketFilter): Paged<Listing> {
  const { api } = useSession();
  const { blocking } = useTies();
  const now = useNow();
  const found = usePages(
    marketKeys.found(filter),
    (after) => api.market.findListings({ filter, after }),
    { staleTime: MINUTE_MS },
  );
  const rows = found.rows.filter((row) => isForSale(row, now) && !blocking.includes(row.sellerId));
  return { ...found, rows };
}

export function useOwnListings(): Paged<Listing> {
  return usePages(marketKeys.own(), useSession().api.market.own, { own: true, staleTime: 0 });
}

/** Starts from a list's copy. A link makes do with a recent one, and a screen asks for `fresh`. */
export function useListing(
  id: string,
  { fresh = false }: { fresh?: boolean } = {},
): UseQueryResult<Listing | null> {
  const { api } = useSession();
  const client = useQueryClient();
  return useQuery({
    queryKey: marketKeys.listing(id),
    async queryFn({ signal }) {
      const listing = await api.market.listing(id);
      if (!signal.aborted) updateLists(client, id, listing);
      return listing;
    },
    initialData: () => findRow<Listing>(client, marketKeys.lists(), id),
    initialDataUpdatedAt: 0,
    staleTime: fresh ? 0 : MINUTE_MS,
  });
}

/** `uploaded` is the share of the photos that has gone. Leaving the form calls the rest off. */
export function useSaveListing(isEdit: boolean): {
  saving: UseMutationResult<unknown, Error, Offer>;
  uploaded: number;
} {
  const { api } = useSession();
  const client = useQueryClient();
  const [uploaded, setUploaded] = useState(0);
  const upload = useFormUpload(setUploaded);

  const saving = useMutation<unknown, Error, Offer>({
    async mutationFn(offer) {
      const photos = await upload(offer.photos);
      setUploaded(1);
      const place = blurPlace(offer.place);
      const { listing } = await api.market.saveListing({ ...offer, photos, place, isEdit });
      settleListing(client, listing.id, listing);
    },
  });
  return { saving, uploaded };
}

type Change = CallableInput<'changeListing'>['change'];

export function useChangeListing(
  id: string,
): UseMutationResult<{ listing: Listing }, Error, Change> {
  const { api } = useSession();
  const client = useQueryClient();
  return useRequest(
    (change: Change) => api.market.changeListing({ id, change }),
    ({ listing }) => settleListing(client, id, listing),
  );
}

export function useDeleteListing(onDeleted: () => void): UseMutationResult<null, Error, string> {
  const { api } = useSession();
  const client = useQueryClient();
  return useRequest(
    (id: string) => api.market.deleteListing({ id }),
    (_, id) => {
      onDeleted();
      settleListing(client, id, null);
    },
  );
}
