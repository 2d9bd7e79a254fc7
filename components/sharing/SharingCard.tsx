import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/mini/ChevronDownIcon';

import { Floating } from '@/components/ui/Floating';
import { IconDisc } from '@/components/ui/IconDisc';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useGroupMeetupId } from '@/lib/hooks/useGroupRide';
import { usePreference } from '@/lib/hooks/usePreferences';
import { useRideSharing, useSharingSwitch, useVisibility } from '@/lib/hooks/useSharing';
import { useColors, useIsRoomy } from '@/lib/hooks/useTheme';
import { useSession } from '@/providers/contexts';

import { AudienceSheet } from './AudienceSheet';
import { FirstShareSheet } from './FirstShareSheet';
import { GroupShareSheet } from './GroupShareSheet';
import { SameStartSheet } from './SameStartSheet';
import { VISIBILITY_LOOKS } from './visibilityLooks';

/** The sharing switch, with what other riders can see right now. */
export function SharingCard(): ReactElement {
  const { t } = useTranslation('sharing');
  const colors = useColors();
  const roomy = useIsRoomy();
  const onTop = useIsFocused();
  const { visibility, told } = useVisibility();
  const [sharing, setSharing] = useSharingSwitch();
  const { rideSharing } = useSession();
  const answer = useRideSharing();
  const inGroup = useGroupMeetupId() !== null;
  const [explained] = usePreference('sharingExplained');
  const [sheet, setSheet] = useState<'first' | 'audience' | null>(null);
  const close = (): void => setSheet(null);

  function switchOn(): void {
    if (inGroup) rideSharing.setState({ answer: 'unasked' });
    else if (answer !== null) setSheet('audience');
    else if (explained) void setSharing(true);
    else setSheet('first');
  }

  return (
    <Floating radius={RADIUS.sheet} style={styles.card}>
      <Press
        label={t('audience.open', { told })}
        style={styles.summary}
        onPress={() => setSheet('audience')}
      >
        {roomy && <IconDisc {...VISIBILITY_LOOKS[visibility]} />}
        <View style={[styles.words, !roomy && styles.inset]}>
          <View style={styles.title}>
            <Text type="label" style={styles.shrinking}>
              {t('toggle')}
            </Text>
            <ChevronDownIcon size={SIZE.icon} color={colors.secondText} />
          </View>
          <Text type="note" color="secondText" aria-live="polite">
            {told}
          </Text>
        </View>
      </Press>
      <Toggle
        label={t('toggle')}
        value={sharing}
        onChange={(on) => (on ? switchOn() : setSharing(false))}
      />
      {sheet === 'first' && <FirstShareSheet onClose={close} />}
      {sheet === 'audience' && <AudienceSheet onClose={close} />}
      {answer === 'unasked' && onTop && <GroupShareSheet />}
      {visibility === 'asking' && onTop && <SameStartSheet />}
    </Floating>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingEnd: SPACE.md,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
  inset: { paddingStart: SPACE.sm },
  title: { flexDirection: 'row', alignItems: 'center' },
  shrinking: { flexShrink: 1 },
});
