import ArrowLeftIcon from 'react-native-heroicons/outline/ArrowLeftIcon';
import ArrowLeftStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowLeftStartOnRectangleIcon';
import ArrowRightIcon from 'react-native-heroicons/outline/ArrowRightIcon';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import ArrowUturnRightIcon from 'react-native-heroicons/outline/ArrowUturnRightIcon';

import type { Icon } from './Icon';
import { mirrored } from './mirrored';

export const EarlierIcon: Icon = mirrored(ArrowLeftIcon, ArrowRightIcon);
export const LaterIcon: Icon = mirrored(ArrowRightIcon, ArrowLeftIcon);
export const ReplyIcon: Icon = mirrored(ArrowUturnLeftIcon, ArrowUturnRightIcon);
export const LeaveIcon: Icon = mirrored(
  ArrowRightStartOnRectangleIcon,
  ArrowLeftStartOnRectangleIcon,
);
