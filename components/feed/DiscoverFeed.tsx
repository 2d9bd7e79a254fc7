import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segmented } from '@/components/ui/Segmented';
import type { City } from '@/domain/cities/city';
import { cityTimeline, WORLD } from '@/domain/feed/timeline';
import { useTimeline } from '@/lib/hooks/useTimeline';

import { LiveFeed } from './LiveFeed';

export function DiscoverFeed({ city }: { readonly city: City }): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<'city' | 'world' | null>(null);
  const reach = chosen ?? 'city';
  const timeline = reach === 'city' ? cityTimeline(city.id) : WORLD;
  const paged = useTimeline(timeline);
  // The first rider in a city gets the world, not a blank page.
  if (!chosen && paged.query.isSuccess && !paged.query.isFetching && paged.rows.length === 0)
    setChosen('world');

  const options = [
    { value: 'city', label: city.name },
    { value: 'world', label: t('world') },
  ] as const;
  return (
    <LiveFeed
      key={reach}
      timeline={timeline}
      paged={paged}
      offersFollow
      header={
        <View style={styles.reach}>
          <Segmented
            quiet
            label={t('reach')}
            options={options}
            value={reach}
            onChange={setChosen}
          />
        </View>
      }
      empty={
        <EmptyState icon={SparklesIcon} {...t('empty.nobody', { returnObjects: true })}>
          <Button
            label={t('empty.write')}
            look="tonal"
            size="small"
            onPress={() => navigation.navigate('Compose')}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ reach: { alignSelf: 'flex-start', maxWidth: '100%' } });
