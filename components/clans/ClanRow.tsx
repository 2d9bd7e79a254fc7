import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { SIZE } from '@/constants/layout';
import type { Clan } from '@/domain/clans/clan';
import { pathTo } from '@/domain/links';
import { useClan } from '@/lib/hooks/useClans';
import { useOpenLink } from '@/lib/hooks/useLinks';

import { ClanEmblem } from './ClanEmblem';

type Words = Partial<Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'value'>>;

interface Props extends Words {
  readonly clan: Pick<Clan, 'id' | 'name' | 'tag' | 'emblem'>;
}

export function ClanRow({ clan, ...words }: Props): ReactElement {
  const open = useOpenLink();
  return (
    <Row
      picture={<ClanEmblem clan={clan} size={SIZE.touch} />}
      title={clan.name}
      {...words}
      onPress={() => open(pathTo('clans', clan.id))}
    />
  );
}

/** It leads to the clan also while that is unread. */
export function ClanRowById({
  id,
  ...words
}: Words & { readonly id: string }): ReactElement | null {
  const { t } = useTranslation('clans');
  const { data: clan = { id, name: t('one'), tag: '', emblem: null } } = useClan(id);
  return clan && <ClanRow clan={clan} {...words} />;
}
