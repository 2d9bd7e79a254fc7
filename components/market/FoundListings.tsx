import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import { useDebounce } from 'use-debounce';

import { Field } from '@/components/ui/Field';
import { type LatLng, metresBetween } from '@/domain/geo/point';
import { CATEGORIES, type Listing } from '@/domain/market/listing';
import { DISTANCES_KM } from '@/domain/market/search';
import { SEARCH_LIMITS, soughtSchema } from '@/domain/search';
import { useFormat } from '@/lib/hooks/useFormat';
import { useFoundListings } from '@/lib/hooks/useMarket';

import { Filter } from './Filter';
import { ListingGrid } from './ListingGrid';
import { NoListings } from './NoListings';

const ANY = 'any';

/** The search field, the filters and what they find. */
export function FoundListings({ near }: { readonly near: LatLng }): ReactElement {
  const { t } = useTranslation('market');
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<Listing['category'] | typeof ANY>(ANY);
  const [km, setKm] = useState<(typeof DISTANCES_KM)[number] | typeof ANY>(DISTANCES_KM[0]);
  const [sought] = useDebounce(soughtSchema.safeParse(typed).data ?? '', SEARCH_LIMITS.pauseMs);
  const paged = useFoundListings({
    sought,
    category: category === ANY ? null : category,
    within: km === ANY ? null : { km, of: near },
  });

  const filters = (
    <>
      <Field
        label={t('search.label')}
        placeholder={t('search.example')}
        icon={MagnifyingGlassIcon}
        value={typed}
        maxLength={SEARCH_LIMITS.longestSought}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setTyped}
      />
      <Filter<typeof category>
        label={t('form.category')}
        options={[
          { value: ANY, label: t('search.all') },
          ...CATEGORIES.map((value) => ({ value, label: t(`search.categories.${value}`) })),
        ]}
        value={category}
        onChange={setCategory}
      />
      <Filter<typeof km>
        quiet
        label={t('search.distance')}
        options={[
          ...DISTANCES_KM.map((value) => ({ value, label: format.wholeDistance(value) })),
          { value: ANY, label: t('search.anywhere') },
        ]}
        value={km}
        onChange={setKm}
      />
    </>
  );
  return (
    <ListingGrid
      paged={paged}
      header={filters}
      empty={
        <NoListings
          reason={sought === '' && category === ANY ? 'nothing' : 'noMatch'}
          onWiden={km === ANY ? undefined : () => setKm(ANY)}
        />
      }
      detailOf={({ place, city }) =>
        [format.wholeDistance(metresBetween(near, place) / 1000), city].join(' · ')
      }
    />
  );
}
