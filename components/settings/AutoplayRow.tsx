import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PlayCircleIcon from 'react-native-heroicons/outline/PlayCircleIcon';

import { useAutoplayChoice } from '@/lib/hooks/usePlayback';
import { AUTOPLAY_CHOICES } from '@/lib/stores/playback';

import { ChoiceRow } from './ChoiceRow';

export function AutoplayRow(): ReactElement {
  const { t } = useTranslation('media', { keyPrefix: 'autoplay' });
  const [chosen, choose] = useAutoplayChoice();
  return (
    <ChoiceRow
      icon={PlayCircleIcon}
      title={t('title')}
      choices={AUTOPLAY_CHOICES}
      value={chosen}
      word={(choice) => ({ title: t(choice), detail: t(`details.${choice}`) })}
      onChange={choose}
    />
  );
}
