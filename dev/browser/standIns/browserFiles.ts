import { createStore, del, entries, set } from 'idb-keyval';

import type { KeptFiles } from '@/lib/ports/KeptFiles';

export const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** IndexedDB is the document folder. `blob:` addresses are the cache, and a reload empties it. */
export function browserFiles(): KeptFiles {
  const documents = createStore('simulated-phone', 'documents');
  const uris = new Map<string, string>();
  const uriOf = (path: string): string => uris.get(path) ?? `blob:missing/${path}`;

  function forgetUri(path: string): void {
    URL.revokeObjectURL(uriOf(path));
    uris.delete(path);
  }

  async function write(path: string, blob: Blob): Promise<void> {
    await set(path, blob, documents);
    forgetUri(path);
    uris.set(path, URL.createObjectURL(blob));
  }

  return {
    uriOf,
    keep: async (uri, path) => write(path, await blobAt(uri)),
    bytesAt: async (uri) => (await blobAt(uri)).size,
    dropCached: async (uri) => URL.revokeObjectURL(uri),
    async namesIn(folder) {
      const all = await entries<string, Blob>(documents);
      const inside = all.filter(([path]) => path.startsWith(`${folder}/`));
      for (const [path, blob] of inside) {
        if (!uris.has(path)) uris.set(path, URL.createObjectURL(blob));
      }
      return inside.map(([path]) => path.slice(folder.length + 1));
    },
    async edit(path, work) {
      const blob = await blobAt(uriOf(path));
      const bytes = new Uint8Array(await blob.arrayBuffer());
      const result = await work({
        size: bytes.length,
        read: async (at, length) => bytes.slice(at, at + length),
        write: async (at, piece) => bytes.set(piece, at),
      });
      await write(path, new Blob([bytes], { type: blob.type }));
      return result;
    },
    async remove(path) {
      await del(path, documents);
      forgetUri(path);
    },
  };
}
