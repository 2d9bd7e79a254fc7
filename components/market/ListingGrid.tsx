import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { PagedList, type PagedListProps } from '@/components/ui/PagedList';
import type { Listing } from '@/domain/market/listing';

import { ListingTile } from './ListingTile';

interface Props extends Pick<PagedListProps<Listing>, 'paged' | 'header' | 'empty'> {
  detailOf(listing: Listing): string;
}

/** Listings two abreast. */
export function ListingGrid({ paged, detailOf, ...list }: Props): ReactElement {
  const { t } = useTranslation('market');
  const pairs = paged.rows.flatMap((first, index, all) =>
    index % 2 === 0 ? { id: first.id, first, second: all[index + 1] } : [],
  );
  return (
    <PagedList
      {...list}
      paged={{ ...paged, rows: pairs }}
      failedTitle={t('loadFailed')}
      renderRow={({ first, second }) => (
        <Columns>
          <ListingTile listing={first} detail={detailOf(first)} />
          {second ? <ListingTile listing={second} detail={detailOf(second)} /> : <View />}
        </Columns>
      )}
    />
  );
}
