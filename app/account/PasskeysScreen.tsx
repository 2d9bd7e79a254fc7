import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FingerPrintIcon from 'react-native-heroicons/outline/FingerPrintIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import { toast } from 'sonner-native';

import { PasskeyRow } from '@/components/account/PasskeyRow';
import { PasskeyFailure } from '@/components/auth/PasskeyFailure';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { useAddPasskey, usePasskeys } from '@/lib/hooks/usePasskeys';
import { useServices } from '@/providers/contexts';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const { passkeys } = useServices();
  const query = usePasskeys();
  const adding = useAddPasskey();
  const add = (): void => adding.mutate(undefined, { onSuccess: () => toast.success(t('added')) });

  const footer = passkeys.isSupported() ? (
    <>
      <PasskeyFailure error={adding.error} onRetry={add} />
      <Button label={t('add')} icon={PlusIcon} busy={adding.isPending} onPress={add} />
    </>
  ) : (
    <Callout body={t('unsupported')} />
  );

  return (
    <Page grouped top={<TopBar title={t('title')} />} footer={footer}>
      {!query.data && <Unloaded query={query} failedTitle={t('failed')} rows={2} />}
      {query.data?.length === 0 && (
        <EmptyState icon={FingerPrintIcon} title={t('none')} body={t('body')} />
      )}
      {query.data && query.data.length > 0 && (
        <>
          <Text color="secondText">{t('body')}</Text>
          <RowGroup>
            {query.data.map((passkey) => (
              <PasskeyRow key={passkey.id} {...passkey} />
            ))}
          </RowGroup>
        </>
      )}
    </Page>
  );
}
