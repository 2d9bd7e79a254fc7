import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { STAGE } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import type { Media } from '@/domain/media/media';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import { Picture } from './Picture';
import { PlayMark } from './PlayMark';

interface Props {
  readonly media: Media;
  readonly name: string;
  readonly chosen: boolean;
  onPress(): void;
  onRemove(): void;
}

export function Thumbnail({ media, name, chosen, onPress, onRemove }: Props): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.room}>
      <Press
        label={t('tray.edit', { what: name })}
        aria-expanded={chosen}
        style={styles.tile}
        onPress={onPress}
      >
        <Picture media={media} style={StyleSheet.absoluteFill} />
        {media.kind === 'video' && <PlayMark size={SIZE.largeIcon} />}
        {media.alt !== '' && (
          <Text type="tiny" color="onFill" allowFontScaling={false} style={styles.described}>
            {t('tray.altMark')}
          </Text>
        )}
        {chosen && <View style={styles.ring} />}
      </Press>
      <Press label={t('tray.remove', { what: name })} style={styles.corner} onPress={onRemove}>
        <View style={styles.cross}>
          <XMarkIcon size={SIZE.tinyIcon} color={colors.onFill} />
        </View>
      </Press>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The cross's target reaches above the tile, so that a tap in the middle never removes.
  room: { paddingTop: SPACE.md },
  corner: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'flex-end',
    paddingTop: SPACE.lg,
    paddingEnd: SPACE.xs,
  },
  cross: { padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: STAGE.veil },
  tile: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.highlight,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.field,
    borderWidth: 3,
    borderColor: colors.tint,
  },
  described: {
    position: 'absolute',
    bottom: SPACE.xs,
    start: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: STAGE.veil,
  },
}));
