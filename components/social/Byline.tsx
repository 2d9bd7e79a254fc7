import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RiderAvatar } from '@/components/profile/RiderAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { useIsCramped, useIsRoomy } from '@/lib/hooks/useTheme';

import { useRiderName } from './useRiderName';

interface Props {
  readonly riderId: string | null;
  readonly detail: string;
  readonly small?: boolean;
}

/** Who made something. It fills its row, and opens their profile. */
export function Byline({ riderId, detail, small }: Props): ReactElement {
  const navigation = useNavigation();
  const name = useRiderName(riderId);
  const size = small ? SIZE.marker : SIZE.touch;
  const roomy = useIsRoomy();
  const cramped = useIsCramped();
  const lines = small && !cramped ? 1 : 2;
  const avatar = riderId ? (
    <RiderAvatar riderId={riderId} name={name} size={size} />
  ) : (
    <Avatar riderId="" name="" size={size} />
  );
  return (
    <Press
      label={`${name}, ${detail}`}
      disabled={!riderId}
      style={styles.byline}
      onPress={() => riderId && navigation.navigate('Rider', { id: riderId })}
    >
      {(small ? roomy : !cramped) && avatar}
      <View style={styles.words}>
        <Text type={small ? 'smallLabel' : 'label'} numberOfLines={lines}>
          {name}
        </Text>
        <Text type="note" color="secondText" numberOfLines={lines}>
          {detail}
        </Text>
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.touch,
  },
  words: { flex: 1 },
});
