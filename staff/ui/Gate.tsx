import type { ReactElement, ReactNode } from 'react';

import { Brand } from './Brand';

interface Props {
  readonly title: string;
  readonly children: ReactNode;
}

/** A page that is one card. */
export function Gate({ title, children }: Props): ReactElement {
  return (
    <main className="gate">
      <title>{`${title} · Voltflock`}</title>
      <Brand />
      <div className="card stack">
        <h1>{title}</h1>
        {children}
      </div>
    </main>
  );
}
