import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Unloaded } from '@/components/ui/Unloaded';
import { SIZE } from '@/constants/layout';
import type { Clan } from '@/domain/clans/clan';
import { tableAround } from '@/domain/clans/table';
import { weekOf } from '@/domain/ranking/ranking';
import { useWeeklyTable } from '@/lib/hooks/useClans';
import { useFormat } from '@/lib/hooks/useFormat';
import { useNow } from '@/lib/hooks/useNow';

import { ClanEmblem } from './ClanEmblem';
import { ClanRow } from './ClanRow';

/** This week's leading clans, and where one clan stands against them. */
export function WeeklyTable({ clan }: { readonly clan: Clan }): ReactElement {
  const { t } = useTranslation('clans');
  const format = useFormat();
  const week = weekOf(useNow());
  const { query, rows } = useWeeklyTable();
  if (!query.data) {
    return (
      <Section caption={t('table')}>
        <Unloaded query={query} failedTitle={t('loadFailed')} rows={2} />
      </Section>
    );
  }

  return (
    <RowGroup caption={t('table')}>
      {tableAround(clan, week, rows, query.hasNextPage).map(({ clan: one, place }) => {
        const words = {
          title: place ? t('placed', { place, name: one.name }) : one.name,
          value: format.roughDistance(one.weeklyKm).text,
        };
        const unplaced = one.weeklyKm > 0 ? 'furtherDown' : 'notRidden';
        return one.id === clan.id ? (
          <Row
            key={one.id}
            picture={<ClanEmblem clan={one} size={SIZE.touch} />}
            detail={t(place ? 'thisClan' : unplaced)}
            {...words}
          >
            <View style={styles.noArrow} />
          </Row>
        ) : (
          <ClanRow key={one.id} clan={one} {...words} />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ noArrow: { width: SIZE.smallIcon } });
