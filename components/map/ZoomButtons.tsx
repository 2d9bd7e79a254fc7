import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { Floating } from '@/components/ui/Floating';
import { IconButton } from '@/components/ui/IconButton';
import { SIZE } from '@/constants/layout';

export function ZoomButtons({ onZoom }: { onZoom(steps: number): void }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Floating radius={SIZE.touch / 2}>
      <IconButton label={t('zoomIn')} icon={PlusIcon} look="bare" onPress={() => onZoom(1)} />
      <IconButton label={t('zoomOut')} icon={MinusIcon} look="bare" onPress={() => onZoom(-1)} />
    </Floating>
  );
}
