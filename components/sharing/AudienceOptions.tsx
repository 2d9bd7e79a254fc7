import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';

import { Point } from '@/components/ui/Point';
import { Segmented } from '@/components/ui/Segmented';
import { Toggle } from '@/components/ui/Toggle';
import { LIVE_LIMITS } from '@/domain/live/limits';
import type { Audience } from '@/domain/live/position';
import { useFormat } from '@/lib/hooks/useFormat';
import { usePreference } from '@/lib/hooks/usePreferences';
import { useTies } from '@/lib/hooks/useTies';

const OFFERED: readonly Audience[] = ['everyone', 'friends', 'clan'];

/** Who sees the rider, and for how long. */
export function AudienceOptions(): ReactElement {
  const { t } = useTranslation('sharing');
  const [{ kind }, setAudience] = usePreference('audience');
  const [sharedRides, setSharedRides] = usePreference('sharedRides');
  const precision = useFormat().gap(LIVE_LIMITS.gridM);
  const { clanId = null } = useTies();
  const offered = OFFERED.filter((value) => value !== 'clan' || clanId !== null);
  return (
    <>
      <Segmented
        label={t('audience.title')}
        options={offered.map((value) => ({ value, label: t(`audience.names.${value}`) }))}
        value={kind}
        onChange={(chosen) => setAudience({ kind: chosen, id: chosen === 'clan' ? clanId : null })}
      />
      <Point
        icon={EyeIcon}
        title={t(`audience.who.${kind}`)}
        body={t('audience.what', { precision })}
      />
      <Point icon={ClockIcon} {...t('oneRide', { returnObjects: true })}>
        <Toggle
          label={t('oneRide.title')}
          value={sharedRides !== 'all'}
          onChange={(on) => setSharedRides(on ? 'next' : 'all')}
        />
      </Point>
    </>
  );
}
