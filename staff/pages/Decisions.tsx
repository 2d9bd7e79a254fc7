import type { ReactElement } from 'react';

import { Name } from '../ui/Name';
import { PagedList } from '../ui/PagedList';
import { When } from '../ui/When';
import { useSite } from '../useSite';

const DONE = { hide: 'Hid', restore: 'Restored', dismiss: 'Dismissed reports on' };

export function Decisions(): ReactElement {
  const { call } = useSite();
  return (
    <PagedList
      title="Log"
      lead="Every decision by every moderator, newest first."
      empty="No decision has been made yet."
      look="card rows"
      read={(after) => call('readDecisions', { after })}
    >
      {({ decision, targetType, owner, excerpt, note, moderator, createdAt }) => (
        <article>
          <header className="line">
            <span className={decision === 'hide' ? 'chip warning' : 'chip'}>
              {DONE[decision]} a {targetType}
            </span>
            {targetType !== 'clan' && <Name person={owner} />}
            <When at={createdAt} />
          </header>
          {excerpt && targetType !== 'rider' && <p className="words">{excerpt}</p>}
          <small className="words">
            By {moderator ?? 'a former moderator'}
            {note && `: ${note}`}
          </small>
        </article>
      )}
    </PagedList>
  );
}
