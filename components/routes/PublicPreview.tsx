import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackPreview } from '@/components/feed/TrackPreview';
import { Callout } from '@/components/ui/Callout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import type { PublicLine } from '@/lib/hooks/usePublicLine';

export function PublicPreview({ track, isHidden, query }: PublicLine): ReactElement {
  const { t } = useTranslation(['routes', 'feed', 'common']);
  if (isHidden) return <Callout body={t('hidden')} />;
  return (
    <Section caption={t('feed:attach.preview')}>
      {!track && <Unloaded query={query} failedTitle={t('common:loadFailed')} rows={2} />}
      {track?.line.length === 0 && <Callout body={t('common:failures.nothing_visible')} />}
      {track && track.line.length > 0 && <TrackPreview track={track} routeName={null} />}
      <Text type="small" color="secondText">
        {t('feed:attach.explained')}
      </Text>
    </Section>
  );
}
