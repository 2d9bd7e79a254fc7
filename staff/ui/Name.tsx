import type { ReactElement } from 'react';

import type { Person } from '@/domain/trust/moderation';
import social from '@/locales/en/social.json';

export function Name({ person }: { readonly person: Person | null }): ReactElement {
  if (!person) return <span className="second">{social.deletedRider}</span>;
  return (
    <span>
      <bdi className="strong">{person.displayName}</bdi>{' '}
      <span className="second">@{person.handle}</span>
    </span>
  );
}
