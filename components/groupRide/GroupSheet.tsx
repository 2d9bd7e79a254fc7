import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { lineUpOf } from '@/domain/groupRide/lineUp';
import type { GroupRider } from '@/domain/groupRide/summary';
import { useGroupSummary } from '@/lib/hooks/useGroupRide';
import { useSession } from '@/providers/contexts';

import { GroupRow } from './GroupRow';

interface Props {
  onChoose(riderId: string): void;
  onClose(): void;
}

/** Each row reads a profile. */
const AT_A_TIME = 20;

const needsMinding = ({ signal, isOffRoute, standing }: GroupRider): boolean =>
  signal !== null || isOffRoute || standing === 'dropped';

/** Everyone on the group ride: whoever is in trouble, then the rest from front to tail. */
export function GroupSheet({ onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation('groupRide');
  const { groupRide } = useSession();
  const summary = useGroupSummary();
  const [most, setMost] = useState(AT_A_TIME);
  const order = summary ? lineUpOf(summary).order : [];
  const placed = new Set(order.map(({ riderId }) => riderId));
  const all = [...order, ...(summary?.riders ?? []).filter(({ riderId }) => !placed.has(riderId))];
  const riders = [...all.filter(needsMinding), ...all.filter((rider) => !needsMinding(rider))];

  function choose(riderId: string): void {
    onClose();
    onChoose(riderId);
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      {riders.length === 0 && (
        <Text color="secondText">{t(summary ? 'list.none' : 'list.unheard')}</Text>
      )}
      <View style={styles.rows}>
        {riders.slice(0, most).map((rider) => (
          <GroupRow
            key={rider.riderId}
            rider={rider}
            isOrganiser={rider.riderId === summary?.organiserId}
            onChoose={choose}
          />
        ))}
      </View>
      {riders.length > most && (
        <Button label={t('list.more')} look="tonal" onPress={() => setMost(most + AT_A_TIME)} />
      )}
      <Button label={t('list.leave')} look="plainDanger" onPress={groupRide.leave} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.md } });
