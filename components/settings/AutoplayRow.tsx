import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PlayCircleIcon from 'react-native-heroicons/outline/PlayCircleIcon';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAutoplayChoice } from '@/lib/hooks/usePlayback';
import { AUTOPLAY_CHOICES } from '@/lib/stores/playback';

export function AutoplayRow(): ReactElement {
  const { t } = useTranslation('media', { keyPrefix: 'autoplay' });
  const [chosen, choose] = useAutoplayChoice();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon={PlayCircleIcon}
        title={t('title')}
        value={t(chosen)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('title')} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={t('title')}>
            {AUTOPLAY_CHOICES.map((choice) => (
              <Row
                key={choice}
                title={t(choice)}
                detail={t(`details.${choice}`)}
                chosen={choice === chosen}
                onPress={() => {
                  choose(choice);
                  setChoosing(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
