import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { SIZE } from '@/constants/layout';
import type { Block } from '@/domain/social/ties';
import { useChangeTie } from '@/lib/hooks/useTies';

export function BlockRow({ blockedId, displayName: name, handle }: Block): ReactElement {
  const { t } = useTranslation('social');
  const confirm = useConfirm();
  const change = useChangeTie(blockedId);

  async function unblock(): Promise<void> {
    const question = {
      title: t('unblock.title', { name }),
      body: t('unblock.body'),
      action: t('unblock.action'),
    };
    if (await confirm(question)) await change('unblock');
  }

  return (
    <Row
      picture={<Avatar riderId={blockedId} name={name} size={SIZE.touch} />}
      title={name}
      detail={`@${handle}`}
    >
      <Button label={t('unblock.action')} look="tonal" size="small" onPress={unblock} />
    </Row>
  );
}
