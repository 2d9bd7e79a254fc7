import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';

import { CallControls } from '@/components/chat/CallControls';
import { CallPartner } from '@/components/chat/CallPartner';
import { Banners } from '@/components/layout/Banners';
import { Press } from '@/components/ui/Press';
import { BRAND } from '@/constants/colors';
import { SIZE, SPACE } from '@/constants/layout';
import { useCurrentCall } from '@/lib/hooks/useCurrentCall';
import { useEdges } from '@/lib/hooks/useEdges';
import { useColors } from '@/lib/hooks/useTheme';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

/** Leaving it ends no call: a bar above the tabs leads back. */
export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const edges = useEdges();
  const focused = useIsFocused();
  const { telephone } = useSession();
  const call = useCurrentCall();
  // The last call stays drawn while the screen slides away.
  const [shown, setShown] = useState(call);
  if (call && call !== shown) setShown(call);

  useEffect(() => {
    if (!call && focused) navigation.goBack();
  }, [call, focused, navigation]);

  return (
    <View style={[styles.page, { paddingTop: edges.top, paddingBottom: edges.bottom + SPACE.xl }]}>
      {focused && <StatusBar style="light" />}
      <Press label={t('call.minimise')} style={styles.minimise} onPress={navigation.goBack}>
        <ChevronDownIcon size={SIZE.largeIcon} color={colors.onFill} />
      </Press>
      <Banners />
      <ScrollView contentContainerStyle={styles.middle}>
        {shown && <CallPartner call={shown} />}
      </ScrollView>
      {shown && telephone && <CallControls call={shown} telephone={telephone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACE.xs, paddingHorizontal: SPACE.lg, backgroundColor: BRAND.teal },
  minimise: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touch,
    height: SIZE.header,
  },
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACE.huge },
});
