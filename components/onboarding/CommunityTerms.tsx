import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import ScaleIcon from 'react-native-heroicons/outline/ScaleIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { Card } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';

const TERMS = [
  ['safety', ShieldCheckIcon],
  ['respect', HeartIcon],
  ['privacy', LockClosedIcon],
  ['content', NoSymbolIcon],
  ['fairness', ScaleIcon],
] as const;

export function CommunityTerms(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Card>
      {TERMS.map(([term, icon]) => (
        <Point key={term} icon={icon} {...t(`terms.rules.${term}`, { returnObjects: true })} />
      ))}
    </Card>
  );
}
