import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import { toast } from 'sonner-native';

import { useConfirm } from '@/components/ui/Dialog';
import type { MenuItem } from '@/components/ui/Menu';
import type { ReportTarget } from '@/domain/social/report';
import { useChangeTie } from '@/lib/hooks/useTies';
import { useSession } from '@/providers/contexts';

import { useRiderName } from './useRiderName';

interface Options {
  /** What of theirs is reported, if not the rider. */
  readonly target?: ReportTarget;
  /** Another screen is about to open. */
  onLeave?(): void;
  onBlocked?(): void;
}

/** Block and Report, for wherever another rider or their content shows. None for the rider's own. */
export function useSafetyItems(riderId: string | null, options: Options = {}): MenuItem[] {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const change = useChangeTie(riderId ?? '');
  const name = useRiderName(riderId);
  if (riderId === useSession().riderId) return [];

  async function block(): Promise<void> {
    const title = t('block.title', { name });
    if (!(await confirm({ title, body: t('block.body'), action: t('block.action') }))) return;
    if (!(await change('block'))) return;
    toast.success(t('block.done', { name }));
    options.onBlocked?.();
  }

  function report(): void {
    options.onLeave?.();
    navigation.navigate('Report', { riderId: riderId ?? '', name, target: options.target });
  }

  const blocking = { label: t('block.action'), icon: NoSymbolIcon, danger: true, onPress: block };
  const reporting = { label: t('report.action'), icon: FlagIcon, danger: true, onPress: report };
  return riderId ? [blocking, reporting] : [reporting];
}
