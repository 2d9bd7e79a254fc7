import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import TagIcon from 'react-native-heroicons/outline/TagIcon';
import WrenchIcon from 'react-native-heroicons/outline/WrenchIcon';

import { Card } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';
import { PERKS } from '@/domain/rider/perks';

const SHOWN = [
  ['routes', MapIcon],
  ['scooters', WrenchIcon],
  ['featured', TagIcon],
  ['badge', SparklesIcon],
] as const;

export function Perks(): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <Card>
      {SHOWN.map(([perk, icon]) => (
        <Point
          key={perk}
          icon={icon}
          title={t(`perks.${perk}.title`, PERKS.subscribed)}
          body={t(`perks.${perk}.body`, PERKS.free)}
        />
      ))}
    </Card>
  );
}
