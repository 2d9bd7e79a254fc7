import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/ui/Text';
import { AVATAR_COLORS } from '@/constants/colors';
import type { Clan } from '@/domain/clans/clan';
import { useColors } from '@/lib/hooks/useTheme';

interface Props {
  readonly clan: Pick<Clan, 'id' | 'tag' | 'emblem'>;
  readonly size: number;
}

/** A clan's picture, or its tag on a colour of its own. Square, where riders are round. */
export function ClanEmblem({ clan: { id, tag, emblem }, size }: Props): ReactElement {
  const colors = useColors();
  const backgroundColor = AVATAR_COLORS[id.charCodeAt(0) % AVATAR_COLORS.length];
  const fontSize = size / Math.max(3.2, tag.length);
  return (
    <View
      aria-hidden
      style={[
        styles.emblem,
        { width: size, height: size, borderRadius: size / 4, backgroundColor },
      ]}
    >
      {tag ? (
        <Text
          type="title"
          color="onFill"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize, lineHeight: size / 2 }}
        >
          {tag}
        </Text>
      ) : (
        <UserGroupIcon size={size / 2} color={colors.onFill} />
      )}
      {emblem && <Picture media={emblem} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
