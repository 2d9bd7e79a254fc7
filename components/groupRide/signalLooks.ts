import Battery0Icon from 'react-native-heroicons/solid/Battery0Icon';
import HandRaisedIcon from 'react-native-heroicons/solid/HandRaisedIcon';
import LifebuoyIcon from 'react-native-heroicons/solid/LifebuoyIcon';

import type { Icon } from '@/components/ui/Icon';
import type { Palette } from '@/constants/colors';
import type { SignalKind } from '@/domain/groupRide/summary';

interface Look {
  readonly icon: Icon;
  readonly ground: keyof Palette;
  readonly ink: keyof Palette;
}

export const SIGNAL_LOOKS: Record<SignalKind, Look> = {
  wait: { icon: HandRaisedIcon, ground: 'text', ink: 'page' },
  battery: { icon: Battery0Icon, ground: 'warning', ink: 'warningWash' },
  help: { icon: LifebuoyIcon, ground: 'dangerFill', ink: 'onFill' },
};
