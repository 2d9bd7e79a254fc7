import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import type { Media } from '@/domain/media/media';
import { useMediaNames } from '@/lib/hooks/useMedia';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import { type Drag, Movable } from './Movable';
import { Thumbnail } from './Thumbnail';
import { ThumbnailEditor } from './ThumbnailEditor';

interface Props {
  readonly media: readonly Media[];
  readonly most: number;
  /** How many more are being prepared. */
  readonly awaited: number;
  onChange(media: Media[]): void;
}

export function Thumbnails({ media, most, awaited, onChange }: Props): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const colors = useColors();
  const { nameOf } = useMediaNames(media);
  const row = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const drag = useSharedValue<Drag | null>(null);
  const [chosenUrl, setChosenUrl] = useState<string | null>(null);
  const chosen = media.find(({ url }) => url === chosenUrl);
  const without = (one: Media): Media[] => media.filter((other) => other !== one);

  function move(one: Media, to: number): void {
    const others = without(one);
    onChange([...others.slice(0, to), one, ...others.slice(to)]);
  }

  return (
    <View style={styles.stack}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
        onContentSizeChange={() =>
          awaited > 0 && media.length > 0 && row.current?.scrollToEnd({ animated })
        }
      >
        {media.map((one, index) => (
          <Movable
            key={one.url}
            drag={drag}
            index={index}
            count={media.length}
            pitch={SIZE.thumbnail + SPACE.sm}
            onMove={(to) => move(one, to)}
          >
            <Thumbnail
              media={one}
              name={nameOf(one)}
              chosen={one === chosen}
              onPress={() => setChosenUrl(one === chosen ? null : one.url)}
              onRemove={() => onChange(without(one))}
            />
          </Movable>
        ))}
        {Array.from({ length: awaited }, (_, index) => (
          <ActivityIndicator
            key={index}
            aria-label={t('preparing')}
            color={colors.tint}
            style={styles.awaited}
          />
        ))}
      </ScrollView>
      {chosen && (
        <ThumbnailEditor
          key={chosen.url}
          alt={chosen.alt}
          index={media.indexOf(chosen)}
          count={media.length}
          onDescribe={(alt) =>
            onChange(media.map((one) => (one === chosen ? { ...one, alt } : one)))
          }
          onMove={(to) => move(chosen, to)}
          onDone={() => setChosenUrl(null)}
        />
      )}
      {!chosen && media[0] && (
        <Text type="note" color="secondText">
          {media[0].kind === 'video'
            ? t('tray.videoAlone')
            : t('tray.hint', { count: media.length, most })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: { gap: SPACE.sm },
  row: { alignItems: 'flex-end', gap: SPACE.sm },
  awaited: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    borderRadius: RADIUS.field,
    backgroundColor: colors.highlight,
  },
}));
