import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ScooterPicker } from '@/components/garage/ScooterPicker';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Dialog';
import type { RideFigures } from '@/domain/ride/ride';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { useScooterChoice } from '@/lib/hooks/useGarage';
import { useOnline } from '@/lib/hooks/useOnline';
import type { CurrentRide } from '@/lib/stores/currentRide';
import { useSession } from '@/providers/contexts';

import { RideNotice } from './RideNotice';
import { RideReport } from './RideReport';
import { RideSharing } from './RideSharing';

interface Props {
  readonly ride: CurrentRide;
  readonly figures: RideFigures;
  onSaved(): void;
  onDiscarded(): void;
  /** Follows `onSaved`. */
  onCompose(): void;
}

export function RideSummary({
  ride,
  figures,
  onSaved,
  onDiscarded,
  onCompose,
}: Props): ReactElement {
  const { t } = useTranslation('ride');
  const { recorder } = useSession();
  const online = useOnline();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const scooter = useScooterChoice();

  async function save(): Promise<boolean> {
    if (!(await attempt(recorder.save(scooter.chosenId)))) return false;
    if (scooter.chosenId) scooter.choose(scooter.chosenId);
    toast.success(t(online ? 'summary.saved' : 'summary.savedOffline'));
    onSaved();
    return true;
  }

  async function discard(): Promise<void> {
    if (!(await confirm(t('summary.confirmDiscard', { returnObjects: true })))) return;
    if (await attempt(recorder.discard())) onDiscarded();
  }

  return (
    <RideReport
      title={t('summary.title')}
      ride={figures}
      notice={<RideNotice ride={ride} />}
      details={!figures.flag && <ScooterPicker {...scooter} />}
      action={<Button label={t('summary.save')} size="glove" onPress={save} />}
    >
      <RideSharing ride={{ ...figures, id: ride.id }} secure={save} onCompose={onCompose} />
      <Button label={t('summary.discard')} look="plainDanger" size="small" onPress={discard} />
    </RideReport>
  );
}
