import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';

import { Chip } from '@/components/ui/Chip';

import type { Standing } from './standing';

const LOOKS = {
  featured: { icon: StarIcon, tone: 'gold' },
  sold: { icon: CheckIcon, tone: 'inverse' },
  expired: { icon: ClockIcon, tone: 'warning' },
  hidden: { icon: EyeSlashIcon, tone: 'warning' },
} as const;

export function StandingChip({ standing }: { readonly standing: Standing }): ReactElement {
  const { t } = useTranslation('market');
  return <Chip {...LOOKS[standing]} label={t(`standing.${standing}`)} />;
}
