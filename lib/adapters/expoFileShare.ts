import type { FileShare } from '@/lib/ports/FileShare';

export const expoFileShare: FileShare = { share: async () => undefined };
