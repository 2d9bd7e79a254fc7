import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableInput } from '@/domain/callables';
import { useSession } from '@/providers/contexts';

import { useTyped } from './useTyped';

interface Feedback {
  /** Stays on the phone until the server has it. */
  readonly draft: string;
  keepDraft(text: string): void;
  readonly sending: UseMutationResult<null, Error, CallableInput<'sendFeedback'>>;
}

export function useFeedback(): Feedback {
  const { account } = useSession().api;
  const [draft, keepDraft] = useTyped('contact');
  const sending: Feedback['sending'] = useMutation({
    mutationFn: (feedback) => account.sendFeedback(feedback),
    onSuccess: () => keepDraft(''),
  });
  return { draft, keepDraft, sending };
}
