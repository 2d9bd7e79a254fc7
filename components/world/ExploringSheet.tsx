import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Battery50Icon from 'react-native-heroicons/outline/Battery50Icon';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Point } from '@/components/ui/Point';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { EXPLORING } from '@/domain/world/outing';
import { useBeginExploring } from '@/lib/hooks/useExploring';
import { useFormat } from '@/lib/hooks/useFormat';

import { AlwaysNeeded } from './AlwaysNeeded';

/** What the stores want said, and agreed to, before the system asks for "always". */
export function ExploringSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['world', 'common']);
  const speed = useFormat().speed(EXPLORING.leastKmh).text;
  const begin = useBeginExploring();
  return (
    <Sheet title={t('exploring.title')} onClose={onClose}>
      <Text>{t('exploring.disclosure')}</Text>
      <Point
        icon={BoltIcon}
        title={t('exploring.moving.title', { speed })}
        body={t('exploring.moving.body')}
      />
      <Point icon={EyeSlashIcon} {...t('exploring.unseen', { returnObjects: true })} />
      <Point icon={Battery50Icon} {...t('exploring.battery', { returnObjects: true })} />
      {begin.data === false && <AlwaysNeeded />}
      {begin.isError && <Callout body={t('common:failures.storage')} />}
      <Button
        label={t('exploring.agree')}
        busy={begin.isPending}
        onPress={() => begin.mutate(undefined, { onSuccess: (began) => began && onClose() })}
      />
    </Sheet>
  );
}
