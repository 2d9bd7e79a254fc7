import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { type Media, mediaIn } from '@/domain/media/media';
import { useSession } from '@/providers/contexts';

/** Keeps a form's files on the phone for as long as the form is open. */
export function useHeldMedia(media: Media | readonly Media[] | null): void {
  const { shelf } = useSession();
  useEffect(() => shelf.hold(mediaIn(media)), [media, shelf]);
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

/** Sends a form's files. A rider who leaves the form has said no to saving, which calls the rest off. */
export function useFormUpload(
  onProgress: (share: number) => void,
): (media: readonly Media[]) => Promise<Media[]> {
  const { shelf } = useSession();
  const upload = useRef<AbortController>(null);
  useEffect(() => () => upload.current?.abort(), []);
  return (media) => {
    upload.current = new AbortController();
    return shelf.upload(media, { signal: upload.current.signal, onProgress });
  };
}
