import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import TagIcon from 'react-native-heroicons/outline/TagIcon';

import { Point } from '@/components/ui/Point';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Toggle } from '@/components/ui/Toggle';
import { useMapLook } from '@/lib/hooks/useMapLook';
import { MAP_STYLES } from '@/lib/stores/mapLook';

import { LOCATE_ICONS } from './locateIcons';

const SWITCHES = [
  ['names', TagIcon],
  ['meetups', CalendarDaysIcon],
  ['routes', MapIcon],
  ['privateAreas', ShieldCheckIcon],
  ['headingUp', LOCATE_ICONS.headingUp],
] as const;

export function LayersSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('map');
  const [look, changeLook] = useMapLook();
  return (
    <Sheet title={t('layers.title')} overMap onClose={onClose}>
      <Segmented
        label={t('layers.style')}
        options={MAP_STYLES.map((value) => ({ value, label: t(`layers.styles.${value}`) }))}
        value={look.style}
        onChange={(style) => changeLook({ style })}
      />
      {SWITCHES.map(([name, icon]) => (
        <Point key={name} icon={icon} {...t(`layers.${name}`, { returnObjects: true })}>
          <Toggle
            label={t(`layers.${name}.title`)}
            value={look[name]}
            onChange={(on) => changeLook({ [name]: on })}
          />
        </Point>
      ))}
    </Sheet>
  );
}
