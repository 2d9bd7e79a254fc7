import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Media } from '@/domain/media/media';
import { useSession } from '@/providers/contexts';

/** Keeps a form's files on the phone for as long as the form is open. */
export function useHeldMedia(media: Media | readonly Media[] | null): void {
  const { shelf } = useSession();
  useEffect(() => shelf.hold([media ?? []].flat()), [media, shelf]);
}

/** A form should not be sent meanwhile, or it would go without what was just picked. */
export function useIsPreparingMedia(): boolean {
  return useStore(useSession().shelf.preparing, (count) => count > 0);
}

interface MediaNames {
  /** As in "Photo 2 of 3". */
  nameOf(one: Media): string;
  /** The name, and the author's description if there is one. */
  labelOf(one: Media): string;
}

export function useMediaNames(all: readonly Media[]): MediaNames {
  const { t } = useTranslation('media');
  const nameOf = (one: Media): string =>
    all.length > 1 ? t('photoOf', { place: all.indexOf(one) + 1, count: all.length }) : t(one.kind);
  return {
    nameOf,
    labelOf: (one) => (one.alt ? t('described', { what: nameOf(one), alt: one.alt }) : nameOf(one)),
  };
}
