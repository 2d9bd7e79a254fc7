import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Chip } from '@/components/ui/Chip';
import { SPACE } from '@/constants/layout';
import { isFull, isOver, type Meetup } from '@/domain/meetups/meetup';
import { useMeetupStatus } from '@/lib/hooks/useMeetups';
import { useSession } from '@/providers/contexts';

const LOOKS = {
  ongoing: { icon: BoltIcon, tone: 'inverse' },
  finished: { icon: FlagIcon, tone: 'inverse' },
  cancelled: { icon: XMarkIcon, tone: 'warning' },
  going: { icon: CheckIcon, tone: 'tint' },
  full: { icon: UserGroupIcon, tone: 'warning' },
} as const;

type Chips = readonly ComponentProps<typeof Chip>[];

/** How a meetup stands, and how the rider stands to it. */
export function useMeetupChips(meetup: Meetup): Chips {
  const { t } = useTranslation('meetups');
  const { riderId } = useSession();
  const status = useMeetupStatus(meetup);
  const seat = meetup.attendeeIds.includes(riderId) ? 'going' : isFull(meetup) && 'full';
  return ([status !== 'scheduled' && status, !isOver(status) && seat] as const)
    .filter((name) => name !== false)
    .map((name) => ({ ...LOOKS[name], label: t(`chips.${name}`) }));
}

export function MeetupChips({ chips }: { readonly chips: Chips }): ReactElement | null {
  if (chips.length === 0) return null;
  return (
    <View style={styles.chips}>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.hair },
});
