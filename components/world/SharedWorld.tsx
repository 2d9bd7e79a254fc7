import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSafetyItems } from '@/components/social/useSafetyItems';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import type { Overview } from '@/domain/world/overview';
import type { CityGround } from '@/lib/hooks/useWorld';
import { useWorldView } from '@/lib/hooks/useWorldView';

import { PanelHeading } from './PanelHeading';
import { WorldMap } from './WorldMap';
import { WorldTotals } from './WorldTotals';

interface Props {
  readonly riderId: string;
  readonly title: string;
  readonly overview: Overview;
  readonly ground: CityGround;
}

/** On this map, the viewer's own private areas would pass for the other rider's. */
const NO_AREAS = [] as const;

export function SharedWorld({ riderId, title, overview, ground }: Props): ReactElement {
  const { t } = useTranslation('world');
  const navigation = useNavigation();
  const view = useWorldView(riderId, overview, ground, NO_AREAS);
  const safety = useSafetyItems(riderId, { onBlocked: navigation.goBack });
  return (
    <WorldMap view={view} outlines={NO_AREAS}>
      <PanelHeading title={title}>
        <Menu label={t('more')} items={safety} look="tonal" />
      </PanelHeading>
      <WorldTotals view={view} />
      <Text type="small" color="secondText">
        {t('sharedPart')}
      </Text>
    </WorldMap>
  );
}
