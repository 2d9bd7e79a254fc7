import { inMemory } from '@/domain/media/__tests__/sampleMovie';
import type { MediaKind } from '@/domain/media/media';
import type { Size } from '@/domain/media/prints';
import type { Darkroom, Negative } from '@/lib/ports/Darkroom';
import type { KeptFiles } from '@/lib/ports/KeptFiles';
import type { PickedFile } from '@/lib/ports/MediaPicker';

/** A phone's cache and document folder. A "photo" is its size as JSON, padded to its length. */
export class PhoneFiles implements KeptFiles, Darkroom {
  /** iOS moves the document folder with each update. */
  root = 'file:///install-1/';
  full = false;
  readonly cache = new Map<string, Buffer>();
  readonly documents = new Map<string, Buffer>();
  private made = 0;

  addPicked(kind: MediaKind, name: string, bytes: Buffer): PickedFile {
    const uri = `file:///cache/${++this.made}`;
    this.cache.set(uri, bytes);
    return { kind, name, uri };
  }

  addPhoto({ w, h }: Size, bytes = 100_000, name = 'photo.jpg') {
    const file = Buffer.alloc(bytes, ' ');
    file.write(JSON.stringify({ w, h }));
    return this.addPicked('image', name, file);
  }

  at(uri: string) {
    const file = uri.startsWith(this.root)
      ? this.documents.get(uri.slice(this.root.length))
      : this.cache.get(uri);
    if (!file) throw new Error(`No file at ${uri}`);
    return file;
  }

  uriOf = (path: string) => this.root + path;
  bytesAt = async (uri: string) => this.at(uri).length;
  remove = async (path: string) => void this.documents.delete(path);
  dropCached = async (uri: string) => void this.cache.delete(uri);
  edit: KeptFiles['edit'] = (path, work) => work(inMemory(this.at(this.uriOf(path))));

  async namesIn(folder: string) {
    const inside = [...this.documents.keys()].filter((path) => path.startsWith(`${folder}/`));
    return inside.map((path) => path.slice(folder.length + 1));
  }

  async keep(uri: string, path: string) {
    if (this.full) throw new Error('No space left');
    this.documents.set(path, this.at(uri));
    this.cache.delete(uri);
  }

  openPhoto = async (uri: string) => this.negative(JSON.parse(this.at(uri).toString()));
  openFirstFrame = async () => this.negative({ w: 320, h: 180 });
  blurHashOf = async () => '00AAAA';

  private negative(size: Size): Negative {
    return {
      ...size,
      release: () => undefined,
      print: async (print) =>
        this.addPhoto(print, 50 + Math.round((print.w * print.h * print.quality) / 2)).uri,
    };
  }
}
