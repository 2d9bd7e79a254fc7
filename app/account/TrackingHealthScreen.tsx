import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HEALTH_LOOKS, HealthCheck } from '@/components/account/HealthCheck';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTrackingHealth } from '@/lib/hooks/useTrackingHealth';

export function TrackingHealthScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'health' });
  const health = useTrackingHealth();
  return (
    <Page grouped top={<TopBar title={t('title')} />}>
      {health ? (
        <>
          <View aria-live="polite">
            <EmptyState
              {...HEALTH_LOOKS[health.verdict]}
              {...t(`verdicts.${health.verdict}`, { returnObjects: true })}
            />
          </View>
          <RowGroup caption={t('caption')}>
            {health.checks.map((check) => (
              <HealthCheck key={check.name} {...check} />
            ))}
          </RowGroup>
        </>
      ) : (
        <Skeleton rows={5} />
      )}
    </Page>
  );
}
