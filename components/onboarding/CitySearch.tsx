import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { City } from '@/domain/cities/city';
import { searchCities } from '@/domain/cities/cityList';

const MOST_SHOWN = 8;

export function CitySearch({ onChoose }: { onChoose(city: City): void }): ReactElement {
  const { t } = useTranslation('onboarding');
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed.trim());
  const cities = sought ? searchCities(sought, MOST_SHOWN) : [];

  return (
    <>
      <Field
        label={t('city.label')}
        icon={MagnifyingGlassIcon}
        value={typed}
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        onChangeText={setTyped}
      />
      {cities.length > 0 && (
        <RowGroup>
          {cities.map((city) => (
            <Row
              key={city.id}
              icon={MapPinIcon}
              title={city.name}
              detail={city.area}
              onPress={() => {
                Keyboard.dismiss();
                onChoose(city);
              }}
            />
          ))}
        </RowGroup>
      )}
      {sought !== '' && cities.length === 0 && (
        <EmptyState icon={MapPinIcon} {...t('city.none', { returnObjects: true })} />
      )}
      <Text type="small" color="secondText" centred>
        {t('city.credit')}
      </Text>
    </>
  );
}
