import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { MEDIA_LIMITS } from '@/domain/media/limits';
import type { MediaPicker, PickedFile } from '@/lib/ports/MediaPicker';

const photos = (most: number): ImagePickerOptions => ({
  mediaTypes: 'images',
  allowsMultipleSelection: most > 1,
  selectionLimit: most,
  orderedSelection: true,
});

const oneVideo = (): ImagePickerOptions => ({
  mediaTypes: 'videos',
  // Only iOS has a trimmer, which it opens for a video over the longest duration, and an export.
  allowsEditing: Platform.OS === 'ios',
  videoMaxDuration: MEDIA_LIMITS.longestVideoS,
  videoExportPreset: VideoExportPreset.H264_1280x720,
});

function filesIn({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ type, uri, fileName }) => ({
    kind: type === 'video' ? 'video' : 'image',
    uri,
    name: fileName ?? null,
  }));
}

export const expoPicker: MediaPicker = {
  pick: async (kind, most) =>
    filesIn(await launchImageLibraryAsync(kind === 'video' ? oneVideo() : photos(most))),
  async recover() {
    const pending = await getPendingResultAsync();
    return pending && 'assets' in pending ? filesIn(pending) : [];
  },
};
