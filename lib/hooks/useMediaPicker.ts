import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import { MEDIA_LIMITS } from '@/domain/media/limits';
import type { Media, MediaKind } from '@/domain/media/media';
import type { Shape } from '@/domain/media/prints';
import type { PickedFile } from '@/lib/ports/MediaPicker';
import type { Prepared } from '@/lib/services/media/shelf';
import { reportError } from '@/lib/utils/reportError';
import { useSession } from '@/providers/contexts';

import { useCameraAccess } from './useCameraAccess';

const LIMITS = {
  photoMb: MEDIA_LIMITS.largestPhotoBytes / 1e6,
  videoMb: MEDIA_LIMITS.largestVideoBytes / 1e6,
  seconds: MEDIA_LIMITS.longestVideoS,
};

interface Wish {
  /** Tells the pickers of one screen apart. */
  readonly name: string;
  readonly shape: Shape;
  /** How many more files fit. */
  readonly room: number;
  onAdd(media: Media[]): void;
  /** A sentence for each file that was not taken. */
  onRefuse(reasons: string[]): void;
}

export interface MediaPicking {
  /** How many files are on their way. */
  readonly awaited: number;
  readonly cameraDenied: boolean;
  choose(kind?: MediaKind): void;
  capture(options?: { allowVideo?: boolean; selfie?: boolean }): void;
}

/** The one way by which pictures enter the app. */
export function useMediaPicker({ name, shape, room, onAdd, onRefuse }: Wish): MediaPicking {
  const { t } = useTranslation('media');
  const { intake, shelf } = useSession();
  const navigation = useNavigation();
  const route = useRoute();
  const [cameraAccess, askForCamera] = useCameraAccess();
  const [choosing, setChoosing] = useState(false);
  const [preparing, setPreparing] = useState(0);
  const slot = JSON.stringify([route.name, route.params, name]);

  const prepare = useEffectEvent((files: readonly PickedFile[]) => {
    const fitting = files.slice(0, room);
    setPreparing(fitting.length);
    return shelf.add(fitting, shape);
  });

  const deliver = useEffectEvent(({ media, refused }: Prepared, picked: number) => {
    const reasons: string[] = refused.map((file) =>
      t(`refused.${file.problem}`, {
        ...LIMITS,
        name: file.name ?? t(`refused.unnamed.${file.kind}`),
      }),
    );
    const leftOut = picked - media.length - refused.length;
    if (leftOut > 0) reasons.push(t('refused.tooMany', { count: leftOut }));
    if (media.length > 0) onAdd(media);
    onRefuse(reasons);
  });

  useEffect(() => {
    let open = true;
    const stop = intake.receive(slot, async (files) => {
      const prepared = await prepare(files);
      setPreparing(0);
      if (open) deliver(prepared, files.length);
    });
    return () => {
      open = false;
      stop();
    };
  }, [intake, slot]);

  return {
    // iOS exports a video, or fetches a photo from iCloud, after its picker has closed.
    awaited: Math.max(preparing, Number(choosing)),
    cameraDenied: cameraAccess === 'denied',
    choose(kind = 'image') {
      setChoosing(true);
      void intake
        .pick(slot, kind, room)
        .catch((error: unknown) => {
          reportError(error);
          onRefuse([t('refused.library')]);
        })
        .then(() => setChoosing(false));
    },
    capture(options) {
      Keyboard.dismiss();
      askForCamera()
        .then((allowed) => allowed && navigation.navigate('Camera', { slot, ...options }))
        .catch(reportError);
    },
  };
}

/** For a button that takes one photo, as in a chat. A refusal shows as a toast. */
export function usePhotoButton(
  onPhoto: (photo: Media) => void,
  { name = 'photo', shape = 'whole' }: Partial<Pick<Wish, 'name' | 'shape'>> = {},
): MediaPicking {
  return useMediaPicker({
    name,
    shape,
    room: 1,
    onAdd: (photos) => photos.forEach((photo) => onPhoto(photo)),
    onRefuse: (reasons) => reasons.forEach((reason) => toast.error(reason)),
  });
}
