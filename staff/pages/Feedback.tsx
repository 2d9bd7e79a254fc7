import type { ReactElement } from 'react';

import { Name } from '../ui/Name';
import { PagedList } from '../ui/PagedList';
import { When } from '../ui/When';
import { useSite } from '../useSite';

export function Feedback(): ReactElement {
  const { call } = useSite();
  return (
    <PagedList
      title="Feedback"
      lead="From the contact form in Settings, newest first."
      empty="No rider has written yet."
      read={(after) => call('readFeedback', { after })}
    >
      {({ topic, sender, email, message, createdAt }) => (
        <article className="card stack">
          <header className="line">
            <span className="chip">{topic}</span>
            <Name person={sender} />
            <When at={createdAt} />
          </header>
          <p className="words">{message}</p>
          {email && <a href={`mailto:${email}`}>Reply to {email}</a>}
        </article>
      )}
    </PagedList>
  );
}
