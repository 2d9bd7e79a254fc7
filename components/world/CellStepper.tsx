import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ArrowDownIcon from 'react-native-heroicons/outline/ArrowDownIcon';
import ArrowLeftIcon from 'react-native-heroicons/outline/ArrowLeftIcon';
import ArrowRightIcon from 'react-native-heroicons/outline/ArrowRightIcon';
import ArrowUpIcon from 'react-native-heroicons/outline/ArrowUpIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { Directed } from '@/components/layout/Directed';
import { IconButton } from '@/components/ui/IconButton';
import { type Cell, cellAt, stepFrom } from '@/domain/world/cells';
import { useOwnPlace } from '@/lib/hooks/useLocation';

interface Props {
  readonly cell: Cell;
  onChoose(cell: Cell): void;
}

const STEPS = [
  { way: 'west', icon: ArrowLeftIcon, north: 0, east: -1 },
  { way: 'north', icon: ArrowUpIcon, north: 1, east: 0 },
  { way: 'south', icon: ArrowDownIcon, north: -1, east: 0 },
  { way: 'east', icon: ArrowRightIcon, north: 0, east: 1 },
] as const;

/** Reaches any cell without touching the map. */
export function CellStepper({ cell, onChoose }: Props): ReactElement {
  const { t } = useTranslation('world');
  const here = useOwnPlace({ exact: true });
  return (
    // West lies to the left in every language.
    <Directed dir="ltr" style={styles.row}>
      {STEPS.map(({ way, icon, north, east }) => (
        <IconButton
          key={way}
          label={t(`cell.steps.${way}`)}
          icon={icon}
          onPress={() => onChoose(stepFrom(cell, north, east))}
        />
      ))}
      {here && (
        <IconButton
          label={t('cell.steps.here')}
          icon={MapPinIcon}
          onPress={() => onChoose(cellAt(here))}
        />
      )}
    </Directed>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
