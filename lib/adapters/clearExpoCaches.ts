import { Image } from 'expo-image';
import { clearVideoCacheAsync } from 'expo-video';

import { dropExports } from './expoFileShare';

export async function clearExpoCaches(): Promise<void> {
  dropExports();
  await Promise.all([Image.clearDiskCache(), clearVideoCacheAsync()]);
}
