import type { CameraView } from 'expo-camera';
import { type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { MEDIA_LIMITS } from '@/domain/media/limits';
import type { MediaKind } from '@/domain/media/media';
import { SECOND_MS } from '@/domain/time';
import type { PickedFile } from '@/lib/ports/MediaPicker';
import { reportError } from '@/lib/utils/reportError';

interface Capture {
  readonly busy: boolean;
  /** Null unless a video is being recorded. */
  readonly recordedS: number | null;
  /** Takes the photo, or starts or ends the video. */
  trigger(): void;
}

async function shoot(camera: CameraView, kind: MediaKind): Promise<PickedFile> {
  const file = await (kind === 'image'
    ? camera.takePictureAsync()
    : // H.264 plays on every phone, and iOS heeds a bit rate only when the codec is named.
      camera.recordAsync({ maxDuration: MEDIA_LIMITS.longestVideoS, codec: 'avc1' }));
  if (!file?.uri) throw new Error('The camera gave no file');
  return { kind, uri: file.uri, name: null };
}

export function useCapture(
  camera: RefObject<CameraView | null>,
  kind: MediaKind,
  onCapture: (file: PickedFile) => void,
): Capture {
  const { t } = useTranslation('media');
  const [busy, setBusy] = useState(false);
  const [seconds, setSeconds] = useState(0);
  const recording = busy && kind === 'video';

  useEffect(() => {
    if (!recording) return;
    const ticker = setInterval(() => setSeconds((before) => before + 1), SECOND_MS);
    return () => clearInterval(ticker);
  }, [recording]);

  function fail(error: unknown): void {
    // Leaving the screen ends a recording with an error.
    if (!camera.current) return;
    reportError(error);
    toast.error(t('camera.failed'));
    setBusy(false);
  }

  return {
    busy,
    recordedS: recording ? Math.min(seconds, MEDIA_LIMITS.longestVideoS) : null,
    trigger() {
      if (recording) camera.current?.stopRecording();
      if (busy || !camera.current) return;
      setSeconds(0);
      setBusy(true);
      shoot(camera.current, kind).then(onCapture, fail);
    },
  };
}
