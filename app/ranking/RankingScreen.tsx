import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TrophyIcon from 'react-native-heroicons/outline/TrophyIcon';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { PlacingRow } from '@/components/ranking/PlacingRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { SPACE } from '@/constants/layout';
import { REACHES, SPANS } from '@/domain/ranking/ranking';
import { type RankingTable, useRanking } from '@/lib/hooks/useRanking';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useTies } from '@/lib/hooks/useTies';

export function RankingScreen(): ReactElement {
  const { t } = useTranslation('ranking');
  const [table, setTable] = useState<RankingTable>({ span: 'week', reach: 'city' });
  const ranking = useRanking(table);
  const { blocking } = useTies();
  const reaches = { city: useOwnRider().data?.homeCity.name ?? t('city'), world: t('world') };
  const top = ranking.data?.top.filter(({ id }) => !blocking.includes(id));

  return (
    <Page
      grouped
      top={<TopBar title={t('title')} />}
      footer={
        ranking.data && (
          <View role="group" aria-label={t('own')}>
            <RowGroup>
              <PlacingRow placing={ranking.data.own} pinned />
            </RowGroup>
          </View>
        )
      }
    >
      <View style={styles.choices}>
        <Segmented
          label={t('span')}
          options={SPANS.map((value) => ({ value, label: t(`spans.${value}.title`) }))}
          value={table.span}
          onChange={(span) => setTable({ ...table, span })}
        />
        <Segmented
          quiet
          label={t('reach')}
          options={REACHES.map((value) => ({ value, label: reaches[value] }))}
          value={table.reach}
          onChange={(reach) => setTable({ ...table, reach })}
        />
      </View>
      {!top && <Unloaded query={ranking} failedTitle={t('loadFailed')} rows={5} />}
      {top?.length === 0 && (
        <EmptyState icon={TrophyIcon} {...t('none', { returnObjects: true })} />
      )}
      {top && top.length > 0 && (
        <RowGroup>
          {top.map((placing) => (
            <PlacingRow key={placing.id} placing={placing} />
          ))}
        </RowGroup>
      )}
      <Text type="note" color="secondText" centred>
        {t(`spans.${table.span}.note`)}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm } });
