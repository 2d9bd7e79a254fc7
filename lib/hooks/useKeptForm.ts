import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { type Media, mediaIn } from '@/domain/media/media';
import { NO_FORM } from '@/lib/services/keptForm';
import { useSession } from '@/providers/contexts';

interface Keeping<Rest> {
  readonly media: Media | readonly Media[] | null;
  /** What the screen holds outside the form's fields. */
  readonly rest?: Rest;
  onRestore?(rest: Rest): void;
}

/**
 * Keeps a changed form and its files through a kill, as when Android closes the app behind the
 * photo picker, and fills it in when its screen next opens. Returns the way to forget it.
 */
export function useKeptForm<Values extends FieldValues, Output, Rest>(
  { control, reset }: UseFormReturn<Values, unknown, Output>,
  { media, rest, onRestore }: Keeping<Rest>,
): () => void {
  const { keptForm } = useSession();
  const { name, params } = useRoute();
  const slot = JSON.stringify([name, params]);
  const [found] = useState(keptForm.getState);
  const values = useWatch({ control });
  const { isDirty } = useFormState({ control });

  function forget(): void {
    if (keptForm.getState().slot === slot) keptForm.setState(NO_FORM);
  }
  const restore = useEffectEvent(() => {
    if (found.slot !== slot) return;
    reset(found.values as Values, { keepDefaultValues: true });
    onRestore?.(found.rest as Rest);
  });
  const keep = useEffectEvent(() =>
    isDirty ? keptForm.setState({ slot, values, rest, media: mediaIn(media) }) : forget(),
  );

  const contents = JSON.stringify([values, rest]);
  useEffect(() => restore(), []);
  useEffect(() => keep(), [contents, isDirty]);
  return forget;
}
