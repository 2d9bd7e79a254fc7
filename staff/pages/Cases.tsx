import type { ReactElement } from 'react';

import type { CaseStatus } from '@/domain/trust/moderation';

import { CaseCard } from '../cases/CaseCard';
import { PagedList } from '../ui/PagedList';
import { useSite } from '../useSite';

export const CASE_LISTS = {
  open: {
    title: 'Open reports',
    lead: 'Grouped by what was reported. The longest wait comes first.',
    empty: 'Nothing is waiting for a decision.',
  },
  hidden: {
    title: 'Hidden',
    lead: 'Out of riders’ sight until you restore it.',
    empty: 'Nothing is hidden.',
  },
  closed: {
    title: 'Closed',
    lead: 'Dismissed or restored, and visible to riders.',
    empty: 'Nothing has been dismissed or restored yet.',
  },
};

export function Cases({ status }: { readonly status: CaseStatus }): ReactElement {
  const { call } = useSite();
  return (
    <PagedList {...CASE_LISTS[status]} read={(after) => call('readCases', { status, after })}>
      {(shown) => <CaseCard shown={shown} />}
    </PagedList>
  );
}
