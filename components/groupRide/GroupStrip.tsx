import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Press } from '@/components/ui/Press';
import { OnwardIcon } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { lineUpOf } from '@/domain/groupRide/lineUp';
import { SIGNALS } from '@/domain/groupRide/summary';
import { useFormat } from '@/lib/hooks/useFormat';
import type { LiveMapState } from '@/lib/hooks/useLiveMap';
import { useColors } from '@/lib/hooks/useTheme';
import { useSession } from '@/providers/contexts';

import { GroupSheet } from './GroupSheet';
import { OrderTrack } from './OrderTrack';
import { useHeadline } from './useHeadline';

/** How the rider stands with the group, at a glance. A tap lists everyone. */
export function GroupStrip({ live }: { readonly live: LiveMapState }): ReactElement {
  const { t } = useTranslation('groupRide');
  const format = useFormat();
  const colors = useColors();
  const { groupRide, riderId } = useSession();
  const { summary, failed } = useStore(groupRide.heard);
  const [isListing, setListing] = useState(false);
  const lineUp = summary ? lineUpOf(summary) : { order: [], spreadM: 0 };
  const headline = useHeadline(failed ? 'failed' : (summary ?? 'loading'), lineUp, live.place);

  const others = summary?.riders.filter((rider) => rider.riderId !== riderId) ?? [];
  const visible = others.filter(({ sighting }) => sighting);
  const counts = [
    ...SIGNALS.map(
      (kind) => [kind, others.filter(({ signal }) => signal?.kind === kind).length] as const,
    ).reverse(),
    ['dropped', visible.filter(({ standing }) => standing === 'dropped').length],
    ['offRoute', visible.filter(({ isOffRoute }) => isOffRoute).length],
    ['unseen', others.length - visible.length],
  ] as const;
  const concerns = counts
    .flatMap(([what, count]) => (count > 0 ? t(`strip.${what}`, { count }) : []))
    .join(t('separator'));
  const count = lineUp.order.length;
  const spread = t('strip.spread', { count, distance: format.gap(lineUp.spreadM) });
  const told = [headline.text, count > 0 && spread, concerns].filter(Boolean).join('. ');

  return (
    <>
      <Press
        label={t('strip.label', { told })}
        style={styles.strip}
        onPress={() => setListing(true)}
      >
        <View style={styles.row}>
          <Text type="title" color={headline.isUrgent ? 'danger' : 'text'} style={styles.grows}>
            {headline.text}
          </Text>
          <OnwardIcon size={SIZE.icon} color={colors.secondText} />
        </View>
        {concerns !== '' && (
          <Text type="smallLabel" color="warning">
            {concerns}
          </Text>
        )}
        {summary && count > 0 && (
          <>
            <OrderTrack {...lineUp} ownId={riderId} organiserId={summary.organiserId} />
            <View style={styles.row}>
              <Text type="caption" color="secondText">
                {t('strip.tail')}
              </Text>
              <Text type="smallLabel" centred style={styles.grows}>
                {spread}
              </Text>
              <Text type="caption" color="secondText">
                {t('strip.front')}
              </Text>
            </View>
          </>
        )}
      </Press>
      {isListing && (
        <GroupSheet
          onChoose={(chosen) => live.focusOn({ riderId: chosen, kind: 'profile' })}
          onClose={() => setListing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: SIZE.touch, justifyContent: 'center', gap: SPACE.hair },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grows: { flex: 1 },
});
