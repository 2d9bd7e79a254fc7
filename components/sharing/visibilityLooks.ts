import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import type { Icon } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { Visibility } from '@/lib/services/live/publisher';

export const VISIBILITY_LOOKS: Record<Visibility, { icon: Icon; tone: Tone }> = {
  off: { icon: EyeSlashIcon, tone: 'tint' },
  no_ride: { icon: EyeIcon, tone: 'tint' },
  no_audience: { icon: EyeSlashIcon, tone: 'warning' },
  paused: { icon: EyeSlashIcon, tone: 'tint' },
  idle: { icon: EyeSlashIcon, tone: 'tint' },
  private_area: { icon: ShieldCheckIcon, tone: 'tint' },
  asking: { icon: EyeSlashIcon, tone: 'warning' },
  connecting: { icon: EyeIcon, tone: 'tint' },
  visible: { icon: EyeIcon, tone: 'live' },
  no_signal: { icon: SignalSlashIcon, tone: 'warning' },
  offline: { icon: SignalSlashIcon, tone: 'warning' },
  lingering: { icon: ClockIcon, tone: 'warning' },
};
