import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import FilmIcon from 'react-native-heroicons/outline/FilmIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { SPACE } from '@/constants/layout';
import type { Media } from '@/domain/media/media';
import { useHeldMedia } from '@/lib/hooks/useMedia';
import { useMediaPicker } from '@/lib/hooks/useMediaPicker';

import { CameraDenied } from './CameraDenied';
import { SourceTile } from './SourceTile';
import { Thumbnails } from './Thumbnails';

interface Props {
  readonly media: readonly Media[];
  /** How many photos fit. */
  readonly most: number;
  /** One video may take the place of the photos. */
  readonly allowVideo?: boolean;
  onChange(media: Media[]): void;
}

/** The photos or the video of a form, and the ways to add more. */
export function MediaTray({ media, most, allowVideo = false, onChange }: Props): ReactElement {
  const { t } = useTranslation('media');
  const [refusals, setRefusals] = useState<readonly string[]>([]);
  const room = media[0]?.kind === 'video' ? 0 : Math.max(0, most - media.length);
  const picker = useMediaPicker({
    name: 'tray',
    shape: 'whole',
    room,
    onAdd: (added) => onChange([...media, ...added]),
    onRefuse: setRefusals,
  });
  useHeldMedia(media);
  const closed = room === 0 || picker.awaited > 0;
  const isFilled = media.length + picker.awaited > 0;
  const videoFits = allowVideo && media.length === 0;

  return (
    <View style={[styles.tray, isFilled && styles.filled]}>
      {isFilled && (
        <Thumbnails media={media} most={most} awaited={picker.awaited} onChange={onChange} />
      )}
      {refusals.length > 0 && (
        <Callout body={refusals.join('\n')}>
          <Button
            label={t('refused.dismiss')}
            look="plain"
            size="small"
            onPress={() => setRefusals([])}
          />
        </Callout>
      )}
      <View style={styles.sources}>
        <SourceTile
          title={t('tray.photos')}
          label={t('tray.addPhotos')}
          icon={PhotoIcon}
          disabled={closed}
          onPress={() => picker.choose('image')}
        />
        {allowVideo && (
          <SourceTile
            title={t('video')}
            label={t('tray.addVideo')}
            icon={FilmIcon}
            disabled={closed || !videoFits}
            onPress={() => picker.choose('video')}
          />
        )}
        <SourceTile
          title={t('tray.camera')}
          icon={CameraIcon}
          disabled={closed || picker.cameraDenied}
          onPress={() => picker.capture({ allowVideo: videoFits })}
        />
      </View>
      {picker.cameraDenied && <CameraDenied />}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: SPACE.md },
  // Thumbnails have empty room above them, for their crosses' targets.
  filled: { marginTop: -SPACE.md },
  sources: { flexDirection: 'row', gap: SPACE.sm },
});
