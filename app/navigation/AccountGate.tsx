import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { ErrorState } from '@/components/ui/ErrorState';
import type { Account } from '@/lib/services/runtime';
import { finishForgetting, forgetRidersWhoAreGone } from '@/lib/services/storage/forgetRider';
import { reportError } from '@/lib/utils/reportError';
import { useRuntime, useServices } from '@/providers/contexts';
import { SessionProvider } from '@/providers/SessionProvider';

import { SignInJourney } from '../auth/SignInJourney';
import { ProfileGate } from './ProfileGate';

export function AccountGate({ account }: { readonly account: Account }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const services = useServices();
  const isReadable = account.phase !== 'unreadable';
  const mayAsk = useStore(runtime.online) && account.phase === 'signed_out';

  useEffect(() => {
    if (isReadable) finishForgetting(runtime, services).catch(reportError);
  }, [isReadable, runtime, services]);
  useEffect(() => {
    if (mayAsk) forgetRidersWhoAreGone(runtime, services).catch(reportError);
  }, [mayAsk, runtime, services]);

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
        <ErrorState {...t('unreadable', { returnObjects: true })} onRetry={runtime.reopen} />
      </Page>
    );
  }
  return <SignInJourney />;
}
