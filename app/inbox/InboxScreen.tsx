import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BellIcon from 'react-native-heroicons/outline/BellIcon';

import { NotificationRow } from '@/components/inbox/NotificationRow';
import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useInbox } from '@/lib/hooks/useInbox';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  return (
    <PageFrame grouped top={<TopBar title={t('title')} />}>
      <PagedList
        paged={useInbox()}
        failedTitle={t('loadFailed')}
        empty={<EmptyState icon={BellIcon} {...t('none', { returnObjects: true })} />}
        renderRow={(news) => <NotificationRow news={news} />}
      />
    </PageFrame>
  );
}
