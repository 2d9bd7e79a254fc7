import type { FileShare } from '@/lib/ports/FileShare';

export const browserDownload: FileShare = { share: async () => undefined };
