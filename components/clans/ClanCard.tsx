import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui/CardRow';
import { SIZE } from '@/constants/layout';
import type { Clan } from '@/domain/clans/clan';
import { useFormat } from '@/lib/hooks/useFormat';

import { ClanEmblem } from './ClanEmblem';

interface Props {
  readonly clan: Clan;
  /** Given in this week's table. Null for a clan that has not ridden. */
  readonly place?: number | null;
}

export function ClanCard({ clan, place }: Props): ReactElement {
  const { id, name, tag, memberCount, weeklyKm } = clan;
  const { t } = useTranslation('clans');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <CardRow
      picture={<ClanEmblem clan={clan} size={SIZE.field} />}
      title={place ? t('placed', { place, name }) : name}
      value={place === undefined ? undefined : format.roughDistance(weeklyKm).text}
      detail={t('tagAndSize', { tag, count: memberCount })}
      onPress={() => navigation.navigate('Clan', { id })}
    />
  );
}
