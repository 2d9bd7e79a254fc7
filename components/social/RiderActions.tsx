import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { SPACE } from '@/constants/layout';
import { directId } from '@/domain/chat/conversation';
import type { Rider } from '@/domain/rider/rider';
import { useSession } from '@/providers/contexts';

import { FollowButton } from './FollowButton';
import { useSafetyItems } from './useSafetyItems';

interface Props {
  readonly rider: Rider;
  /** A button under Follow and Message. */
  readonly children?: ReactNode;
  /** Another screen is about to open. */
  onLeave?(): void;
  onBlocked(): void;
}

export function RiderActions({ rider, children, ...options }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { riderId } = useSession();
  const safety = useSafetyItems(rider.id, options);

  function message(): void {
    options.onLeave?.();
    navigation.navigate('Chat', { id: directId(riderId, rider.id) });
  }

  return (
    <View style={styles.actions}>
      <Columns stacking>
        <FollowButton rider={rider} />
        <Button label={t('message')} look="tonal" onPress={message} />
      </Columns>
      {children}
      <Columns stacking>
        {safety.map(({ label, icon, onPress }) => (
          <Button key={label} {...{ label, icon, onPress }} look="plainDanger" size="small" />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.sm, marginBottom: -SPACE.sm } });
