import ArrowLeftIcon from 'react-native-heroicons/outline/ArrowLeftIcon';
import ArrowRightIcon from 'react-native-heroicons/outline/ArrowRightIcon';

import type { Icon } from '@/components/ui/Icon';
import { mirrored } from '@/components/ui/mirrored';

export const EarlierIcon: Icon = mirrored(ArrowLeftIcon, ArrowRightIcon);
export const LaterIcon: Icon = mirrored(ArrowRightIcon, ArrowLeftIcon);
