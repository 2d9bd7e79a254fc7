import type { Fix } from '@/domain/ride/fix';
import { packFixes } from '@/domain/ride/packedFixes';

import type { RiderStorage } from '../storage/riderStorage';

const FOLDER = 'fixes/';
/** Each fix rewrites only its page, so this bounds the work for a fix. */
const FIXES_PER_PAGE = 120;

/** One ride's fixes on the phone. */
export interface Journal {
  /** The packed fixes that it held when it was opened. */
  readonly stored: string;
  add(fix: Fix): void;
  /** If this rejects, the next call stores what this one could not. */
  flush(): Promise<void>;
}

export interface Journals {
  open(rideId: string): Promise<Journal>;
  erase(isUnwanted: (rideId: string) => boolean): Promise<void>;
}

export function createJournals(storage: RiderStorage): Journals {
  async function open(rideId: string): Promise<Journal> {
    let page = 0;
    let stored = '';
    let unsealed: Fix[] = [];
    let changed = false;
    const pageName = (): string => `${FOLDER}${rideId}/${page}`;

    for (let packed; (packed = await storage.read<string>(pageName())) !== null; page++) {
      stored += packed;
    }

    return {
      stored,
      add(fix) {
        unsealed.push(fix);
        changed = true;
      },
      async flush() {
        while (changed) {
          await storage.write(pageName(), packFixes(unsealed.slice(0, FIXES_PER_PAGE)));
          changed = unsealed.length > FIXES_PER_PAGE;
          if (unsealed.length < FIXES_PER_PAGE) return;
          unsealed = unsealed.slice(FIXES_PER_PAGE);
          page++;
        }
      },
    };
  }

  return {
    open,
    async erase(isUnwanted) {
      const pages = await storage.namesUnder(FOLDER);
      await storage.remove(pages.filter((name) => isUnwanted(name.split('/')[1] ?? '')));
    },
  };
}
