import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Dialog';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { Point } from '@/components/ui/Point';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useDeleteAccount } from '@/lib/hooks/useAccountStatus';

const POINTS = [
  ['erased', TrashIcon],
  ['groups', UserGroupIcon],
  ['time', ClockIcon],
  ['billing', CreditCardIcon],
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('deletion');
  const confirm = useConfirm();
  const deletion = useDeleteAccount();
  const [eraseWords, setEraseWords] = useState(true);

  const send = (): void => deletion.mutate({ eraseWords });
  async function ask(): Promise<void> {
    if (await confirm(t('confirm', { returnObjects: true }))) send();
  }

  return (
    <Page
      grouped
      top={<TopBar title={t('title')} />}
      footer={
        <>
          {deletion.error && <FailureCallout error={deletion.error} onRetry={send} />}
          <Button label={t('action')} look="danger" busy={deletion.isPending} onPress={ask} />
        </>
      }
    >
      <Section>
        {POINTS.map(([name, icon]) => (
          <Point key={name} icon={icon} {...t(`points.${name}`, { returnObjects: true })} />
        ))}
      </Section>
      <RowGroup>
        <Row title={t('words.title')} detail={t(eraseWords ? 'words.erased' : 'words.kept')}>
          <Toggle label={t('words.title')} value={eraseWords} onChange={setEraseWords} />
        </Row>
      </RowGroup>
    </Page>
  );
}
