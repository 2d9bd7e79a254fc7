import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { AccountRows } from '@/components/settings/AccountRows';
import { AutoplayRow } from '@/components/settings/AutoplayRow';
import { HelpRows } from '@/components/settings/HelpRows';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { OperatorRows } from '@/components/settings/OperatorRows';
import { PrivacyRows } from '@/components/settings/PrivacyRows';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { UnitsRow } from '@/components/settings/UnitsRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/hooks/usePreferences';

import type { ScreenProps } from '../navigation/Stack';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'deletion']);
  const [lang, setLang] = usePreference('lang');
  const [units, setUnits] = usePreference('units');

  return (
    <Page grouped top={<TopBar title={t('title')} />}>
      <AccountRows />
      <RowGroup caption={t('general')}>
        <UnitsRow value={units} onChange={setUnits} />
        <LanguageRow value={lang} onChange={setLang} />
        <AutoplayRow />
      </RowGroup>
      <PrivacyRows />
      <HelpRows />
      <OperatorRows />
      <RowGroup>
        <SignOutButton />
        <Button
          label={t('deletion:title')}
          look="plainDanger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text type="small" color="secondText" centred>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Page>
  );
}
