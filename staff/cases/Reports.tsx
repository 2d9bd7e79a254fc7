import type { ReactElement } from 'react';

import type { Reason, ShownCase } from '@/domain/trust/moderation';
import social from '@/locales/en/social.json';

import { When } from '../ui/When';

const REASONS: Record<Reason, string> = {
  ...social.report.reasons,
  word_list: 'Matches the word list',
};

export function Reports({ shown }: { readonly shown: ShownCase }): ReactElement {
  const { reports, reportCount } = shown;
  return (
    <section className="reports">
      <h2 className="caption">
        {reports.length < reportCount && `Newest ${reports.length} of `}
        {reportCount || 'No'} {reportCount === 1 ? 'report' : 'reports'}
      </h2>
      {reports.map(({ id, reason, note, reporter, isOpen, createdAt }) => (
        <div key={id}>
          <p className="strong">{REASONS[reason]}</p>
          {note && <p className="words">{note}</p>}
          <small>
            {reason !== 'word_list' &&
              `${reporter ? `@${reporter.handle}` : social.deletedRider} · `}
            <When at={createdAt} />
            {!isOpen && ' · decided'}
          </small>
        </div>
      ))}
    </section>
  );
}
