import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileShare } from '@/lib/ports/FileShare';

const FOLDER = 'exports';

export function dropExports(): void {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}

export const expoFileShare: FileShare = {
  async share({ name, type, text }) {
    // On Android the other app may read a file after the sheet has closed, so each stays until the next.
    dropExports();
    const file = new File(Paths.cache, FOLDER, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: type });
  },
};
