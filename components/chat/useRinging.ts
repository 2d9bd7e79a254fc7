import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard, Vibration } from 'react-native';
import { toast } from 'sonner-native';

import { useCurrentCall } from '@/lib/hooks/useCurrentCall';
import { useSession } from '@/providers/contexts';

const RING_PATTERN_MS = [0, 800, 1400];

/** Takes calls, and brings up the ringing screen over whatever the rider is doing. */
export function useRinging(): void {
  const navigation = useNavigation();
  const sheets = useBottomSheetModal();
  const { telephone } = useSession();
  const call = useCurrentCall();
  const ringingId = call?.status === 'incoming' ? call.id : null;

  const show = useEffectEvent(() => {
    // These lie above every screen, and would cover the caller or the buttons.
    Keyboard.dismiss();
    sheets.dismissAll();
    toast.dismiss();
    navigation.navigate('Call');
  });

  useEffect(() => telephone?.start(), [telephone]);
  useEffect(() => {
    if (!ringingId) return undefined;
    show();
    Vibration.vibrate(RING_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, [ringingId]);
}
