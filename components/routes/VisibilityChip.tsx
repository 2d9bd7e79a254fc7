import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import { Chip } from '@/components/ui/Chip';
import type { Route } from '@/domain/routes/route';

const ICONS = { private: LockClosedIcon, public: GlobeAltIcon } as const;

export function VisibilityChip({ visibility }: Pick<Route, 'visibility'>): ReactElement {
  const { t } = useTranslation('routes');
  return <Chip icon={ICONS[visibility]} tone="tint" label={t(`visibility.${visibility}.title`)} />;
}
