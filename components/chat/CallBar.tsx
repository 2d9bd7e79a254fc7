import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PhoneIcon from 'react-native-heroicons/solid/PhoneIcon';

import { Button } from '@/components/ui/Button';
import { RADIUS } from '@/constants/layout';
import { useCurrentCall } from '@/lib/hooks/useCurrentCall';
import { isUnderWay } from '@/lib/services/chat/currentCall';

/** Leads back to a call that goes on behind other screens. */
export function CallBar(): ReactElement | null {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  if (!isUnderWay(useCurrentCall())) return null;
  return (
    <Button
      label={t('call.return')}
      icon={PhoneIcon}
      size="small"
      style={{ borderRadius: RADIUS.pill }}
      onPress={() => navigation.navigate('Call')}
    />
  );
}
