import type { ReactElement } from 'react';

import type { ShownCase } from '@/domain/trust/moderation';

import { Name } from '../ui/Name';
import { When } from '../ui/When';
import { Deciding } from './Deciding';
import { ExhibitView } from './ExhibitView';
import { Reports } from './Reports';

export function CaseCard({ shown }: { readonly shown: ShownCase }): ReactElement {
  const { targetType, owner, isHidden, current, earlier, changedAt } = shown;
  return (
    <article className="card stack">
      <header className="line">
        <span className="chip">{targetType}</span>
        {targetType !== 'clan' && <Name person={owner} />}
        {isHidden && <span className="chip warning">Hidden</span>}
        {targetType !== 'rider' && owner?.status === 'hidden' && (
          <span className="chip warning">Rider hidden</span>
        )}
        {!current && <span className="chip warning">Since deleted</span>}
        <When at={changedAt} />
      </header>
      <div className="columns">
        <div className="stack">
          {earlier.map((exhibit, index) => (
            <ExhibitView key={index} caption="As reported" exhibit={exhibit} />
          ))}
          {current && (
            <ExhibitView caption={earlier.length > 0 && 'As it is now'} exhibit={current} />
          )}
        </div>
        <Reports shown={shown} />
      </div>
      <Deciding shown={shown} />
    </article>
  );
}
