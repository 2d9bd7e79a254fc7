import { I18nManager } from 'react-native';
import ArrowLeftIcon from 'react-native-heroicons/outline/ArrowLeftIcon';
import ArrowRightIcon from 'react-native-heroicons/outline/ArrowRightIcon';

import type { Icon } from '@/components/ui/Icon';

export const EarlierIcon: Icon = I18nManager.isRTL ? ArrowRightIcon : ArrowLeftIcon;
export const LaterIcon: Icon = I18nManager.isRTL ? ArrowLeftIcon : ArrowRightIcon;
