import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import Squares2X2Icon from 'react-native-heroicons/outline/Squares2X2Icon';

import { Button } from '@/components/ui/Button';
import { MenuSheet } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { unproject } from '@/domain/geo/mercator';
import { useIsRoomy } from '@/lib/hooks/useTheme';
import type { WorldView } from '@/lib/hooks/useWorldView';

import { ExploringSwitch } from './ExploringSwitch';
import { Legend } from './Legend';
import { PanelHeading } from './PanelHeading';
import { WorldSharing } from './WorldSharing';
import { WorldTotals } from './WorldTotals';

interface Props {
  readonly view: WorldView;
  onChooseCell(): void;
}

/** The figures and choices under a rider's own world. */
export function WorldPanel({ view, onChooseCell }: Props): ReactElement {
  const { t } = useTranslation(['world', 'sharing']);
  const { navigate } = useNavigation();
  const roomy = useIsRoomy();
  const [isHiding, setIsHiding] = useState(false);

  function draw(): void {
    // An area's map gives its places the middle half of the screen, so this keeps the zoom.
    const seen = view.camera.view;
    const around = [-1, 1].map((side) => unproject({ x: (side * seen.width) / 4, y: 0 }, seen));
    navigate('DrawArea', { around });
  }
  const ways = [
    { label: t('hide.cell'), icon: Squares2X2Icon, onPress: onChooseCell },
    { label: t('hide.draw'), icon: PencilIcon, onPress: draw },
    {
      label: t('sharing:areas.title'),
      icon: ShieldCheckIcon,
      onPress: () => navigate('PrivateAreas'),
    },
  ];

  return (
    <>
      <PanelHeading title={t('title')}>
        <Button
          label={t('hide.title')}
          icon={roomy ? EyeSlashIcon : undefined}
          look="tonal"
          size="small"
          style={styles.hide}
          onPress={() => setIsHiding(true)}
        />
      </PanelHeading>
      <WorldTotals view={view} />
      {view.cellCount > 0 ? <Legend /> : <Text type="small">{t('empty')}</Text>}
      <WorldSharing />
      <ExploringSwitch />
      {isHiding && (
        <MenuSheet label={t('hide.title')} items={ways} onClose={() => setIsHiding(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hide: { maxWidth: '60%' } });
