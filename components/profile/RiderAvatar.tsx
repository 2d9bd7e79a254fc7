import type { ReactElement } from 'react';
import { View } from 'react-native';
import StarIcon from 'react-native-heroicons/solid/StarIcon';

import { Avatar } from '@/components/ui/Avatar';
import { RADIUS, SPACE } from '@/constants/layout';
import { useRider } from '@/lib/hooks/useRiders';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';
import { useIsFriend } from '@/lib/hooks/useTies';

interface Props {
  readonly riderId: string;
  readonly name: string | undefined;
  readonly size: number;
}

/** Another rider's avatar, with a star if they are a friend. */
export function RiderAvatar({ riderId, name = '', size }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const picture = useRider(riderId).data?.avatar;
  return (
    <View aria-hidden>
      <Avatar riderId={riderId} name={name} size={size} picture={picture} />
      {useIsFriend(riderId) && (
        <View style={styles.star}>
          <StarIcon size={SPACE.md} color={colors.onBright} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  star: {
    position: 'absolute',
    top: -SPACE.xs,
    end: -SPACE.xs,
    padding: SPACE.hair,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.gold,
  },
}));
