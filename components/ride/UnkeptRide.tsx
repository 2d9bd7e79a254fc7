import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RIDE_LIMITS } from '@/domain/ride/limits';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { useFormat } from '@/lib/hooks/useFormat';
import { useSession } from '@/providers/contexts';

interface Props {
  readonly outcome: 'too_short' | 'weak_gps';
  onDone(): void;
}

/** Says why a finished ride is not saved. */
export function UnkeptRide({ outcome, onDone }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const { recorder } = useSession();
  const attempt = useAttempt();
  const shortest = useFormat().distance(RIDE_LIMITS.shortestKm).text;
  return (
    <Page
      footer={
        <Button
          label={t('unkept.done')}
          size="glove"
          onPress={() => attempt(recorder.discard()).then(onDone)}
        />
      }
    >
      <EmptyState
        icon={outcome === 'too_short' ? FlagIcon : SignalSlashIcon}
        title={t(`unkept.${outcome}.title`)}
        body={t(`unkept.${outcome}.body`, { shortest })}
      />
    </Page>
  );
}
