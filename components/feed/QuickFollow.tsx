import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { useChangeTie, useTies } from '@/lib/hooks/useTies';
import { useSession } from '@/providers/contexts';

/** Follow, on a stranger's post. The card on which it was tapped goes on to say that it worked. */
export function QuickFollow({ riderId }: { readonly riderId: string }): ReactElement | null {
  const { t } = useTranslation('social');
  const change = useChangeTie(riderId);
  const isOwn = riderId === useSession().riderId;
  const isFollowed = useTies().following.includes(riderId);
  const [wasTapped, setWasTapped] = useState(false);
  if (isOwn || (isFollowed && !wasTapped)) return null;

  function follow(): void {
    setWasTapped(true);
    void change('follow');
  }

  const label = t(isFollowed ? 'following' : 'follow');
  return (
    <Press label={label} disabled={isFollowed} style={styles.follow} onPress={follow}>
      <FittedText>
        <Text type="smallLabel" color={isFollowed ? 'secondText' : 'tint'} centred>
          {label}
        </Text>
      </FittedText>
    </Press>
  );
}

const styles = StyleSheet.create({
  follow: {
    justifyContent: 'center',
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    paddingStart: SPACE.sm,
  },
});
