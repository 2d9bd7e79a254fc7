import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { KeptFiles } from '@/lib/ports/KeptFiles';

import type { PutFile } from './bucketStore';

const fileAt = (path: string): File => new File(Paths.document, path);

function erase(file: File): void {
  if (file.exists) file.delete();
}

export const expoFiles: KeptFiles = {
  uriOf: (path) => fileAt(path).uri,
  remove: async (path) => erase(fileAt(path)),
  async namesIn(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async keep(uri, path) {
    const kept = fileAt(path);
    kept.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(kept);
  },
  async edit(path, work) {
    const file = fileAt(path);
    const handle = file.open(FileMode.ReadWrite);
    try {
      return await work({
        size: file.size,
        async read(at, length) {
          handle.offset = at;
          return handle.readBytes(length);
        },
        async write(at, bytes) {
          handle.offset = at;
          handle.writeBytes(bytes);
        },
      });
    } finally {
      handle.close();
    }
  },
  async bytesAt(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`There is no file at ${uri}`);
    return file.size;
  },
  async dropCached(uri) {
    if (uri.startsWith(Paths.cache.uri)) erase(new File(uri));
  },
};

export const putFromDisk: PutFile = async ({ uri, uploadUrl, headers, signal, onSent }) => {
  const { status } = await new File(uri).upload(uploadUrl, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent }) => onSent(bytesSent),
  });
  return status;
};
