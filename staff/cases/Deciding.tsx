import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  type Decision,
  MODERATION_LIMITS,
  type Person,
  type ShownCase,
} from '@/domain/trust/moderation';

import { Failure } from '../ui/Failure';
import { useSite } from '../useSite';

export function Deciding({ shown }: { readonly shown: ShownCase }): ReactElement {
  const { id: caseId, targetType, status, isHidden, reportCount, owner, current } = shown;
  const { call } = useSite();
  const client = useQueryClient();
  const [note, setNote] = useState('');
  const acting = useMutation({
    mutationFn: (act: () => Promise<null>) => act(),
    onSettled: () => client.invalidateQueries(),
  });

  const isSureToHide = ({ handle }: Person): boolean =>
    confirm(`Hide @${handle} and all that they have shared? They can do nothing until restored.`);

  function decide(decision: Decision): void {
    const hidesRider = decision === 'hide' && targetType === 'rider' && !isHidden;
    if (hidesRider && owner && !isSureToHide(owner)) return;
    acting.mutate(() => call('decideCase', { caseId, decision, reportCount, note }));
  }

  function hideOwner(person: Person): void {
    if (isSureToHide(person)) acting.mutate(() => call('hideRider', { riderId: person.id, note }));
  }

  return (
    <>
      <Failure error={acting.error} />
      <fieldset aria-label="Decision" className="deciding" disabled={acting.isPending}>
        <input
          aria-label="Note for the log"
          placeholder="Note for the log (optional)"
          maxLength={MODERATION_LIMITS.longestNote}
          value={note}
          onChange={({ target }) => setNote(target.value)}
        />
        {targetType !== 'rider' && owner?.status === 'active' && (
          <button className="plain" onClick={() => hideOwner(owner)}>
            Hide rider
          </button>
        )}
        {isHidden && <button onClick={() => decide('restore')}>Restore</button>}
        {!isHidden && status === 'open' && (
          <button onClick={() => decide('dismiss')}>Dismiss</button>
        )}
        {status !== 'hidden' && (current || isHidden) && (
          <button className="filled" onClick={() => decide('hide')}>
            {isHidden ? 'Keep hidden' : `Hide ${targetType}`}
          </button>
        )}
      </fieldset>
    </>
  );
}
