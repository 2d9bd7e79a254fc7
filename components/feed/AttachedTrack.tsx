import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Track } from '@/domain/routes/track';

import { SharedPreview } from './SharedPreview';

interface Props {
  readonly shared: Track | null;
  readonly routeName: string | null;
  onRemove(): void;
}

/** The composer's ride or route, exactly as others will get it. */
export function AttachedTrack({ shared, routeName, onRemove }: Props): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  if (!shared) {
    return (
      <RowGroup>
        <Row
          icon={MapIcon}
          title={t('attach.title')}
          onPress={() => navigation.navigate('AttachTrack')}
        />
      </RowGroup>
    );
  }
  return (
    <SharedPreview track={shared} routeName={routeName}>
      <Button label={t('attach.remove')} look="tonal" size="small" onPress={onRemove} />
    </SharedPreview>
  );
}
