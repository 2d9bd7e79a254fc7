import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { useConfirm } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { SIZE } from '@/constants/layout';
import type { Passkey } from '@/domain/account/passkey';
import { useFormat } from '@/lib/hooks/useFormat';
import { useRemovePasskey } from '@/lib/hooks/usePasskeys';
import { useColors } from '@/lib/hooks/useTheme';

export function PasskeyRow({ id, keeper, createdAt, usedAt }: Passkey): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const { moment } = useFormat();
  const { tint } = useColors();
  const confirm = useConfirm();
  const removal = useRemovePasskey();
  const name = keeper ?? t('unnamed');
  const label = t('removeNamed', { name });
  const history = [
    t('addedAt', { moment: moment(createdAt) }),
    usedAt === null ? t('unused') : t('usedAt', { moment: moment(usedAt) }),
  ];

  async function remove(): Promise<void> {
    if (await confirm(t('remove', { returnObjects: true }))) removal.mutate({ id });
  }

  return (
    <Row picture={<IconDisc icon={KeyIcon} />} title={name} detail={history.join('\n')}>
      {removal.isPending ? (
        <ActivityIndicator color={tint} aria-label={label} style={{ width: SIZE.touch }} />
      ) : (
        <IconButton label={label} icon={TrashIcon} look="bare" onPress={remove} />
      )}
    </Row>
  );
}
