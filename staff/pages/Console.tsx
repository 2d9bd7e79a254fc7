import { Fragment, type ReactElement, useSyncExternalStore } from 'react';

import { Brand } from '../ui/Brand';
import { useSite, useVisitor } from '../useSite';
import { Cases, CASE_LISTS } from './Cases';
import { Decisions } from './Decisions';
import { Feedback } from './Feedback';
import { SignIn } from './SignIn';

const PAGES = [
  { hash: '#open', label: CASE_LISTS.open.title, page: <Cases status="open" /> },
  { hash: '#hidden', label: CASE_LISTS.hidden.title, page: <Cases status="hidden" /> },
  { hash: '#closed', label: CASE_LISTS.closed.title, page: <Cases status="closed" /> },
  { hash: '#feedback', label: 'Feedback', page: <Feedback /> },
  { hash: '#log', label: 'Log', page: <Decisions /> },
] as const;

function watchHash(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

export function Console(): ReactElement {
  const { auth } = useSite();
  const visitor = useVisitor();
  const chosen = useSyncExternalStore(watchHash, () => location.hash);
  const current = PAGES.find(({ hash }) => hash === chosen) ?? PAGES[0];
  if (!visitor)
    return <SignIn title="Staff console" lead="Moderators sign in with a code by email." />;

  return (
    <div className="console">
      <header className="side">
        <Brand />
        <nav>
          {PAGES.map(({ hash, label }) => (
            <a key={hash} href={hash} aria-current={hash === current.hash && 'page'}>
              {label}
            </a>
          ))}
        </nav>
        <div className="account">
          <small>{visitor.email}</small>
          <button className="plain" onClick={auth.signOut}>
            Sign out
          </button>
        </div>
      </header>
      <Fragment key={current.hash}>{current.page}</Fragment>
    </div>
  );
}
