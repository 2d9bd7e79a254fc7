import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Track } from '@/domain/routes/track';

import { TrackPreview } from './TrackPreview';

interface Props {
  readonly track: Track | null;
  readonly routeName: string | null;
  /** Shown until there is a track. */
  readonly meanwhile?: ReactNode;
  /** A button. */
  readonly children?: ReactNode;
}

/** A ride or a route exactly as others will get it, and why it is cut. */
export function SharedPreview({ track, routeName, meanwhile, children }: Props): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  return (
    <Section caption={t('attach.preview')}>
      {!track && meanwhile}
      {track?.line.length === 0 && <Callout body={t('common:failures.nothing_visible')} />}
      {track && track.line.length > 0 && <TrackPreview track={track} routeName={routeName} />}
      <Text type="small" color="secondText">
        {t('attach.explained')}
      </Text>
      {children}
    </Section>
  );
}
