import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import UserGroupIcon from 'react-native-heroicons/solid/UserGroupIcon';

import { Floating } from '@/components/ui/Floating';
import { Press } from '@/components/ui/Press';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import type { City } from '@/domain/cities/city';
import { useOnline } from '@/lib/hooks/useOnline';
import { useColors } from '@/lib/hooks/useTheme';
import type { RidersOnMap } from '@/lib/stores/ridersOnMap';

import { NearbyList } from './NearbyList';

interface Props {
  readonly nearby: RidersOnMap;
  /** Set when the search is around the home city rather than the rider. */
  readonly city: City | null;
  onChoose(riderId: string): void;
}

/** Says how many are riding nearby, and opens their list. */
export function NearbyPill({ nearby, city, onChoose }: Props): ReactElement {
  const { t } = useTranslation('map');
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const status = useOnline() ? nearby.status : 'failed';
  const count = nearby.riders.length;
  const where = { context: city ? 'city' : undefined, city: city?.name };
  const summary = count > 0 ? t('nearby.count', { count, ...where }) : t(`nearby.${status}.title`);

  return (
    <>
      <Press label={summary} style={styles.press} onPress={() => setOpen(true)}>
        <Floating radius={SIZE.field / 2} style={styles.pill}>
          <UserGroupIcon size={SIZE.icon} color={colors.tint} />
          <Text type="smallLabel" numberOfLines={2} style={styles.summary}>
            {summary}
          </Text>
        </Floating>
      </Press>
      {open && (
        <Sheet title={summary} onClose={() => setOpen(false)}>
          <NearbyList
            status={status}
            riders={nearby.riders}
            located={city === null}
            onChoose={(riderId) => {
              setOpen(false);
              onChoose(riderId);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  press: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.lg,
  },
  summary: { flexShrink: 1 },
});
