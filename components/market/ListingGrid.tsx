import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { PagedList, type PagedListProps } from '@/components/ui/PagedList';
import type { Listing } from '@/domain/market/listing';
import { useIsCramped } from '@/lib/hooks/useTheme';

import { ListingTile } from './ListingTile';

interface Props extends Pick<PagedListProps<Listing>, 'paged' | 'header' | 'empty'> {
  detailOf(listing: Listing): string;
}

/** Listings two abreast, or singly with large text. */
export function ListingGrid({ paged, detailOf, ...list }: Props): ReactElement {
  const { t } = useTranslation('market');
  const abreast = useIsCramped() ? 1 : 2;
  const pairs = paged.rows.flatMap((first, index, all) =>
    index % abreast === 0 ? { id: first.id, first, second: all[index + 1] } : [],
  );
  return (
    <PagedList
      {...list}
      paged={{ ...paged, rows: pairs }}
      failedTitle={t('loadFailed')}
      renderRow={({ first, second }) => (
        <Columns>
          <ListingTile listing={first} detail={detailOf(first)} />
          {abreast === 2 &&
            (second ? <ListingTile listing={second} detail={detailOf(second)} /> : <View />)}
        </Columns>
      )}
    />
  );
}
