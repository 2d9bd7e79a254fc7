import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlacePicker } from '@/components/map/PlacePicker';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import type { LatLng } from '@/domain/geo/point';
import { decodePath } from '@/domain/geo/polyline';
import { MEETUP_LIMITS } from '@/domain/meetups/meetup';
import { useCalendar } from '@/lib/hooks/useCalendar';
import { useNow } from '@/lib/hooks/useNow';
import { usePrivateAreas } from '@/lib/hooks/usePrivateAreas';
import { useVicinity } from '@/lib/hooks/useVicinity';
import { useServices } from '@/providers/contexts';

interface Props<Value> {
  readonly value: Value;
  readonly error: string | false;
  onChange(value: NonNullable<Value>): void;
}

interface LabelledProps extends Pick<Props<unknown>, 'error'> {
  readonly label: string;
  readonly hint: string;
  readonly children: ReactNode;
}

function Labelled({ label, hint, error, children }: LabelledProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text type="smallLabel" aria-hidden>
        {label}
      </Text>
      {children}
      <Text
        type="small"
        color={error ? 'danger' : 'secondText'}
        role={error ? 'alert' : undefined}
        aria-live="polite"
      >
        {error || hint}
      </Text>
    </View>
  );
}

export function StartField({ value, error, onChange }: Props<number>): ReactElement {
  const { t } = useTranslation('meetups');
  const { DateField } = useServices();
  const now = useNow();
  const moment = useCalendar().zonedMoment(value);
  return (
    <Labelled label={t('form.start')} hint={t('form.startHint', { moment })} error={error}>
      <DateField
        label={t('form.start')}
        value={value}
        earliest={Math.min(now, value)}
        latest={now + MEETUP_LIMITS.furthestAheadMs}
        onChange={onChange}
      />
    </Labelled>
  );
}

export function PlaceField({ value, error, onChange }: Props<LatLng | null>): ReactElement {
  const { t } = useTranslation('meetups');
  const near = useVicinity() ?? value;
  // Drawn even with their layer off, since the point may not lie in one.
  const outlines = usePrivateAreas().map((area) => decodePath(area.outline));
  return (
    <Labelled label={t('place')} hint={t('form.placeHint')} error={error}>
      {near ? (
        <PlacePicker label={t('placeMap')} {...{ near, value, outlines, onChange }} />
      ) : (
        <Skeleton rows={3} />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
