import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import GlobeEuropeAfricaIcon from 'react-native-heroicons/outline/GlobeEuropeAfricaIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';

import { AudienceOptions } from '@/components/sharing/AudienceOptions';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { preferencesSchema } from '@/domain/rider/preferences';
import { usePreference } from '@/lib/hooks/usePreferences';

import { ChoiceRow } from './ChoiceRow';

export function PrivacyRows(): ReactElement {
  const { t } = useTranslation(['settings', 'sharing', 'social', 'world']);
  const navigation = useNavigation();
  const [worldSharing, setWorldSharing] = usePreference('worldSharing');
  const [choosingAudience, setChoosingAudience] = useState(false);
  return (
    <RowGroup caption={t('safety')}>
      <>
        <Row
          icon={SignalIcon}
          title={t('liveAudience')}
          onPress={() => setChoosingAudience(true)}
        />
        {choosingAudience && (
          <Sheet title={t('sharing:audience.title')} onClose={() => setChoosingAudience(false)}>
            <AudienceOptions />
          </Sheet>
        )}
      </>
      <ChoiceRow
        icon={GlobeEuropeAfricaIcon}
        title={t('worldSharing.title')}
        choices={preferencesSchema.shape.worldSharing.options}
        value={worldSharing}
        word={(choice) => ({
          title: t(`world:sharing.names.${choice}`),
          detail: t(`worldSharing.${choice}`),
        })}
        onChange={setWorldSharing}
      />
      <Row
        icon={ShieldCheckIcon}
        title={t('sharing:areas.title')}
        onPress={() => navigation.navigate('PrivateAreas')}
      />
      <Row
        icon={NoSymbolIcon}
        title={t('social:blocked.title')}
        onPress={() => navigation.navigate('BlockedRiders')}
      />
    </RowGroup>
  );
}
