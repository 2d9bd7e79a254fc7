import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';

import { RiderAvatar } from '@/components/profile/RiderAvatar';
import { CardRow } from '@/components/ui/CardRow';
import { Chip } from '@/components/ui/Chip';
import { IconDisc } from '@/components/ui/IconDisc';
import { SIZE } from '@/constants/layout';
import type { Notification } from '@/domain/inbox/notification';
import { useAgo } from '@/lib/hooks/useFormat';
import { useOpenLink } from '@/lib/hooks/useLinks';
import { useIsShutOut } from '@/lib/hooks/useRiders';
import { wordNotification } from '@/lib/i18n/wordNotification';

import { emblemOf } from './emblemOf';

export function NotificationRow({ news }: { readonly news: Notification }): ReactElement | null {
  const { t, i18n } = useTranslation('inbox');
  const when = useAgo(news.createdAt);
  const open = useOpenLink();
  const { title, body } = wordNotification(i18n, news);
  if (useIsShutOut(news.actorId)) return null;

  return (
    <CardRow
      label={[news.unread && t('new'), title, body, when].filter(Boolean).join(', ')}
      picture={
        news.actorId ? (
          <RiderAvatar riderId={news.actorId} name={news.actorName} size={SIZE.touch} />
        ) : (
          <IconDisc {...emblemOf(news.kind)} />
        )
      }
      title={title}
      detail={body || when}
      aside={body ? when : undefined}
      onPress={() => open(news.link)}
    >
      {news.unread && <Chip icon={SparklesIcon} tone="tint" label={t('new')} />}
    </CardRow>
  );
}
