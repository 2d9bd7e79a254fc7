import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileShare } from '@/lib/ports/FileShare';

export const expoFileShare: FileShare = {
  async share({ name, type, text }) {
    // On Android the other app may read a file after the sheet has closed, so each stays until the next.
    const folder = new Directory(Paths.cache, 'exports');
    if (folder.exists) folder.delete();
    const file = new File(folder, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: type });
  },
};
