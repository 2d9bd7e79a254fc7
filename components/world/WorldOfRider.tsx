import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';

import { useRiderName } from '@/components/social/useRiderName';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { countOf } from '@/domain/world/overview';
import { useFormat } from '@/lib/hooks/useFormat';
import { useSharedWorld } from '@/lib/hooks/useWorld';

/** The way from another rider's profile to their world, if they share any of it with this one. */
export function WorldOfRider({ riderId }: { readonly riderId: string }): ReactElement | null {
  const { t } = useTranslation('world');
  const { navigate } = useNavigation();
  const format = useFormat();
  const name = useRiderName(riderId);
  const count = countOf(useSharedWorld(riderId).data ?? []);
  if (count === 0) return null;

  return (
    <RowGroup>
      <Row
        icon={GlobeAltIcon}
        title={t('titleOf', { name })}
        detail={t('explored', { count, cells: format.count(count) })}
        onPress={() => navigate('World', { riderId })}
      />
    </RowGroup>
  );
}
