import type { FileShare } from '@/lib/ports/FileShare';

/** Desktop browsers have no share sheet, so the file is downloaded. */
export const browserDownload: FileShare = {
  async share({ name, type, text }) {
    const href = URL.createObjectURL(new Blob([text], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
