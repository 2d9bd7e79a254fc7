import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRiderName } from '@/components/social/useRiderName';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { SECOND_MS } from '@/domain/time';
import { useFormat } from '@/lib/hooks/useFormat';
import { useRider } from '@/lib/hooks/useRiders';
import { themedStyles } from '@/lib/hooks/useTheme';
import type { CurrentCall } from '@/lib/services/chat/currentCall';

function Elapsed({ since }: { readonly since: number }): ReactElement {
  const [seconds, setSeconds] = useState<number>();
  const format = useFormat();
  useEffect(() => {
    const count = (): void => setSeconds(Math.max(0, Math.round((Date.now() - since) / SECOND_MS)));
    const timer = setInterval(count, SECOND_MS);
    count();
    return () => clearInterval(timer);
  }, [since]);
  return (
    <Text type="figure" color="onFill" role="timer" centred>
      {format.duration(seconds ?? 0)}
    </Text>
  );
}

/** Who is on the other end, and how the call stands. */
export function CallPartner({ call }: { readonly call: CurrentCall }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { partnerId, status, failure, connectedAt } = call;
  const name = useRiderName(partnerId);
  const rider = useRider(partnerId).data;
  return (
    <View style={styles.partner}>
      <View style={styles.ring}>
        <Avatar
          riderId={partnerId}
          name={rider?.displayName ?? ''}
          picture={rider?.avatar}
          size={2 * SIZE.badge}
        />
      </View>
      <Text type="display" color="onFill" role="heading" centred>
        {name}
      </Text>
      <Text color="onFill" aria-live="polite" centred>
        {failure ? t(`common:failures.${failure}`) : t(`call.status.${status}`)}
      </Text>
      <View style={styles.clock}>
        {status === 'connected' && connectedAt !== undefined && <Elapsed since={connectedAt} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  partner: { alignItems: 'center', gap: SPACE.xs },
  ring: {
    marginBottom: SPACE.lg,
    padding: SPACE.xs,
    borderWidth: SPACE.hair,
    borderRadius: RADIUS.pill,
    borderColor: colors.onFill,
  },
  clock: { minHeight: SIZE.touch },
}));
