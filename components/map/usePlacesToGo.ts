import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import type { MenuItem } from '@/components/ui/Menu';

/** The screens that both the Map and You lead to. */
export function usePlacesToGo(): MenuItem[] {
  const { t } = useTranslation(['routes', 'world', 'meetups']);
  const { navigate } = useNavigation();
  return [
    { label: t('title'), icon: MapIcon, onPress: () => navigate('Routes') },
    { label: t('world:title'), icon: GlobeAltIcon, onPress: () => navigate('World') },
    { label: t('meetups:title'), icon: CalendarDaysIcon, onPress: () => navigate('Meetups') },
  ];
}
