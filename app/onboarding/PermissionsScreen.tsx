import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { BrandMark } from '@/components/brand/BrandMark';
import { Intro } from '@/components/layout/Intro';
import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';
import { Toggle } from '@/components/ui/Toggle';
import { SIZE } from '@/constants/layout';
import { usePermissionPrompts } from '@/lib/hooks/usePermissionSetup';

export function PermissionsScreen({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation('onboarding');
  const prompts = usePermissionPrompts();
  const [always, setAlways] = useState(false);

  return (
    <Page
      grouped
      footer={
        <>
          <Button
            label={t('continue')}
            busy={prompts.isPending}
            onPress={() => prompts.mutate({ always }, { onSettled: onDone })}
          />
          {/* App Store review refuses a way past an explanation that skips the system's prompt. */}
          {Platform.OS !== 'ios' && (
            <Button label={t('permissions.later')} look="plain" size="small" onPress={onDone} />
          )}
        </>
      }
    >
      <BrandMark size={SIZE.field} />
      <Intro title={t('permissions.title')} body={t('permissions.body')} />
      <Card>
        <Point icon={MapPinIcon} {...t('permissions.location', { returnObjects: true })} />
        <Point icon={GlobeAltIcon} {...t('permissions.always', { returnObjects: true })}>
          <Toggle label={t('permissions.always.title')} value={always} onChange={setAlways} />
        </Point>
        <Point icon={BellIcon} {...t('permissions.notifications', { returnObjects: true })} />
      </Card>
    </Page>
  );
}
