import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Track } from '@/domain/routes/track';

import { TrackPreview } from './TrackPreview';

interface Props {
  readonly shared: Track | null;
  readonly routeName: string | null;
  onRemove(): void;
}

/** The composer's ride or route, exactly as others will get it. */
export function AttachedTrack({ shared, routeName, onRemove }: Props): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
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
    <Section caption={t('attach.preview')}>
      {shared.line.length > 0 ? (
        <TrackPreview track={shared} routeName={routeName} />
      ) : (
        <Callout body={t('common:failures.nothing_visible')} />
      )}
      <Text type="small" color="secondText">
        {t('attach.explained')}
      </Text>
      <Button label={t('attach.remove')} look="tonal" size="small" onPress={onRemove} />
    </Section>
  );
}
