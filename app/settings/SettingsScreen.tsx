import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { AutoplayRow } from '@/components/settings/AutoplayRow';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { UnitsRow } from '@/components/settings/UnitsRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/hooks/usePreferences';

import type { ScreenProps } from '../navigation/Stack';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding', 'sharing', 'social']);
  const [lang, setLang] = usePreference('lang');
  const [units, setUnits] = usePreference('units');

  return (
    <Page grouped top={<TopBar title={t('title')} />}>
      <RowGroup caption={t('general')}>
        <UnitsRow value={units} onChange={setUnits} />
        <LanguageRow value={lang} onChange={setLang} />
        <AutoplayRow />
      </RowGroup>
      <RowGroup caption={t('safety')}>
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
        <Row
          icon={DocumentTextIcon}
          title={t('onboarding:terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutButton />
      </RowGroup>
      <Text type="small" color="secondText" centred>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Page>
  );
}
