import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MicrophoneIcon from 'react-native-heroicons/solid/MicrophoneIcon';
import PhoneIcon from 'react-native-heroicons/solid/PhoneIcon';
import PhoneXMarkIcon from 'react-native-heroicons/solid/PhoneXMarkIcon';
import XMarkIcon from 'react-native-heroicons/solid/XMarkIcon';

import type { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { type Palette, STAGE } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useColors } from '@/lib/hooks/useTheme';
import { type CurrentCall, isUnderWay } from '@/lib/services/chat/currentCall';
import type { Telephone } from '@/lib/services/chat/telephone';

interface Control {
  readonly icon: Icon;
  readonly ground?: keyof Palette;
  readonly ink?: keyof Palette;
  act(telephone: Telephone): void;
}

const hangUp: Control['act'] = (telephone) => telephone.hangUp();

const CONTROLS = {
  accept: { icon: PhoneIcon, ground: 'onFill', ink: 'onBright', act: (one) => one.accept() },
  decline: { icon: PhoneXMarkIcon, ground: 'dangerFill', act: hangUp },
  hangUp: { icon: PhoneXMarkIcon, ground: 'dangerFill', act: hangUp },
  mute: { icon: MicrophoneIcon, act: (one) => one.mute(true) },
  unmute: {
    icon: MicrophoneIcon,
    ground: 'onFill',
    ink: 'onBright',
    act: (one) => one.mute(false),
  },
  close: { icon: XMarkIcon, act: hangUp },
} satisfies Record<string, Control>;

function controlsFor(call: CurrentCall): (keyof typeof CONTROLS)[] {
  if (call.status === 'incoming') return ['decline', 'accept'];
  if (call.status === 'connected') return [call.muted ? 'unmute' : 'mute', 'hangUp'];
  return [isUnderWay(call) ? 'hangUp' : 'close'];
}

interface Props {
  readonly call: CurrentCall;
  readonly telephone: Telephone;
}

export function CallControls({ call, telephone }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();
  return (
    <View style={styles.row}>
      {controlsFor(call).map((name, place) => {
        const { icon: Glyph, ground, ink = 'onFill', act }: Control = CONTROLS[name];
        const label = t(`call.${name}`);
        return (
          <Press key={place} label={label} style={styles.control} onPress={() => act(telephone)}>
            <View style={[styles.disc, { backgroundColor: ground ? colors[ground] : STAGE.veil }]}>
              <Glyph size={SIZE.largeIcon} color={colors[ink]} />
              {name === 'unmute' && (
                <View style={[styles.slash, { backgroundColor: colors[ink] }]} />
              )}
            </View>
            <Text type="smallLabel" color="onFill" centred>
              {label}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  control: { flexShrink: 1, alignItems: 'center', gap: SPACE.sm },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.shutter,
    height: SIZE.shutter,
    borderRadius: RADIUS.pill,
  },
  slash: {
    position: 'absolute',
    width: SIZE.touch,
    height: SPACE.hair,
    transform: [{ rotate: '45deg' }],
  },
});
