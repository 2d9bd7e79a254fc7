import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Point } from '@/components/ui/Point';
import type { Cell } from '@/domain/world/cells';
import { useCellPrivacy } from '@/lib/hooks/useCellPrivacy';
import { usePreference } from '@/lib/hooks/usePreferences';
import { useUnsent } from '@/lib/hooks/useUnsent';

import { CellStepper } from './CellStepper';
import { PanelHeading } from './PanelHeading';

interface Props {
  readonly cell: Cell;
  /** Null until its tile is read. */
  readonly visits: number | null;
  readonly ends: string;
  onChoose(cell: Cell): void;
  onClose(): void;
}

const ICONS = {
  marked: ShieldCheckIcon,
  inArea: ShieldCheckIcon,
  nearEnd: EyeSlashIcon,
  open: EyeIcon,
} as const;

export function CellPanel({ cell, visits, ends, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation(['world', 'common', 'sharing']);
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const [sharing] = usePreference('worldSharing');
  const { isMarked, area, isNearEnd, toggle } = useCellPrivacy(cell, ends);
  const isUnsent = useUnsent('area').length > 0;

  const state = isMarked ? 'marked' : area ? 'inArea' : isNearEnd ? 'nearEnd' : 'open';
  const heading = visits
    ? t('cell.visits', { count: visits })
    : t(visits === 0 ? 'cell.unexplored' : 'cell.title');
  const title =
    state === 'open' && visits && sharing !== 'off'
      ? t(`cell.shownTo.${sharing}`)
      : t(`cell.${state}.title`, { name: area?.name });
  const body = isUnsent && (isMarked || area) ? t('unsent') : t(`cell.${state}.body`);

  async function unmark(): Promise<void> {
    if (await confirm(t('sharing:areas.delete', { returnObjects: true }))) await toggle();
  }

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${heading}\n${title}`);
  }, [cell, heading, title]);

  return (
    <>
      <PanelHeading title={heading}>
        <IconButton label={t('common:close')} icon={XMarkIcon} onPress={onClose} />
      </PanelHeading>
      <Point icon={ICONS[state]} title={title} body={body} />
      <CellStepper cell={cell} onChoose={onChoose} />
      {area && !isMarked ? (
        <Button
          label={t('cell.editArea')}
          look="tonal"
          onPress={() => navigate('EditArea', { id: area.id })}
        />
      ) : (
        <Button
          label={t(isMarked ? 'cell.unmark' : 'cell.mark')}
          look={isMarked ? 'tonal' : 'filled'}
          onPress={isMarked ? unmark : toggle}
        />
      )}
    </>
  );
}
