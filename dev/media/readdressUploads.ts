import type { Firestore } from 'firebase-admin/firestore';

/**
 * Documents hold whole addresses, and the file server's changes with `npm run dev:phone` and with
 * the network. This points saved data at where the files are now.
 */
export async function readdressUploads(db: Firestore, url: string): Promise<void> {
  const note = db.doc('devStack/media');
  const before: string | undefined = (await note.get()).get('url');
  if (before === url) return;

  for (const collection of before ? await db.listCollections() : []) {
    for (const document of (await collection.get()).docs) {
      const changes = Object.entries(document.data()).flatMap(([field, value]) => {
        const stored = JSON.stringify(value);
        const moved = stored.replaceAll(`"${before}/`, `"${url}/`);
        return moved === stored ? [] : [[field, JSON.parse(moved)]];
      });
      if (changes.length > 0) await document.ref.update(Object.fromEntries(changes));
    }
  }
  await note.set({ url });
}
