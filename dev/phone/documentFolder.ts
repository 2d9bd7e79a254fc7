import { Directory, File, Paths } from 'expo-file-system';

import type { Folder } from './folderStore';

export function documentFolder(name: string): Folder {
  const folder = new Directory(Paths.document, name);
  return {
    uri: folder.uri.replace(/\/?$/, '/'),
    async copy(fromUri, toUri) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(fromUri).copy(new File(toUri), { overwrite: true });
    },
    async remove(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
