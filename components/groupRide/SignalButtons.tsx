import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { SIGNALS } from '@/domain/groupRide/summary';
import { useSendSignal, useSignalOf } from '@/lib/hooks/useGroupRide';
import { useColors } from '@/lib/hooks/useTheme';
import { useSession } from '@/providers/contexts';

import { SIGNAL_LOOKS } from './signalLooks';

/** One tap sends a signal and another clears it. A button lights only once the server has it. */
export function SignalButtons(): ReactElement {
  const { t } = useTranslation('groupRide');
  const colors = useColors();
  const own = useSignalOf([useSession().riderId]);
  const send = useSendSignal();

  return (
    <Columns>
      {SIGNALS.map((kind) => {
        const { icon: Glyph, ...lit } = SIGNAL_LOOKS[kind];
        const isOn = kind === own;
        const { ground, ink } = isOn ? lit : TONES.tint;
        const busy = send.isPending && (send.variables ?? own) === kind;
        return (
          <Press
            key={kind}
            role="switch"
            label={t(`signals.${kind}`)}
            aria-checked={isOn}
            aria-busy={busy}
            style={[styles.button, { backgroundColor: colors[ground] }]}
            onPress={() => send.mutate(isOn ? null : kind)}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={colors[ink]} style={styles.spinner} />
            ) : (
              <Glyph size={SIZE.tabIcon} color={colors[ink]} />
            )}
            <Text type="smallLabel" color={ink} centred>
              {t(`signals.${kind}`)}
            </Text>
          </Press>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: SIZE.glove,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  spinner: { height: SIZE.tabIcon },
});
