import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { useSafetyItems } from '@/components/social/useSafetyItems';
import { useConfirm } from '@/components/ui/Dialog';
import { Menu } from '@/components/ui/Menu';
import type { Post } from '@/domain/feed/post';
import { useSend } from '@/lib/hooks/useUnsent';
import { SUBJECT } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

interface Props {
  readonly post: Post;
  /** The rider has deleted the post, or blocked its author. */
  onGone?(): void;
}

export function PostMenu({ post: { id, authorId }, onGone }: Props): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const send = useSend();
  const target = { targetType: 'post', targetId: id } as const;
  const safety = useSafetyItems(authorId, { target, onBlocked: onGone });

  async function remove(): Promise<void> {
    if (!(await confirm(t('deletePost', { returnObjects: true })))) return;
    if (await send(SUBJECT.post(id), 'postRemoval', { id })) onGone?.();
  }

  const own = [
    {
      label: t('common:edit'),
      icon: PencilIcon,
      onPress: () => navigation.navigate('EditPost', { id }),
    },
    { label: t('common:delete'), icon: TrashIcon, danger: true, onPress: remove },
  ];
  return <Menu label={t('postMenu')} items={authorId === useSession().riderId ? own : safety} />;
}
