import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { ErrorState } from '@/components/ui/ErrorState';
import type { Account } from '@/lib/services/runtime';
import { useRuntime } from '@/providers/contexts';
import { SessionProvider } from '@/providers/SessionProvider';

import { SignInJourney } from '../auth/SignInJourney';
import { ProfileGate } from './ProfileGate';

export function AccountGate({ account }: { readonly account: Account }): ReactElement {
  const { t } = useTranslation();
  const { reopen } = useRuntime();

  if (account.phase === 'open') {
    return (
      <SessionProvider key={account.session.riderId} session={account.session}>
        <ProfileGate />
      </SessionProvider>
    );
  }
  if (account.phase === 'unreadable') {
    return (
      <Page>
        <ErrorState {...t('unreadable', { returnObjects: true })} onRetry={reopen} />
      </Page>
    );
  }
  return <SignInJourney />;
}
