import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SharedPreview } from '@/components/feed/SharedPreview';
import { Callout } from '@/components/ui/Callout';
import { Unloaded } from '@/components/ui/Unloaded';
import type { PublicLine } from '@/lib/hooks/usePublicLine';

export function PublicPreview({ track, isHidden, query }: PublicLine): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  if (isHidden) return <Callout body={t('hidden')} />;
  return (
    <SharedPreview
      track={track}
      routeName={null}
      meanwhile={<Unloaded query={query} failedTitle={t('common:loadFailed')} rows={2} />}
    />
  );
}
