import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';

import { Page } from './Page';
import { TopBar } from './TopBar';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page top={use(NavigationContext)?.canGoBack() && <TopBar />}>
      <ErrorState {...t('crashed', { returnObjects: true })} onRetry={resetErrorBoundary} />
    </Page>
  );
}

/** Catches a crashed screen. The recorder runs outside React, so a ride goes on. */
export function CrashGuard({ children }: { readonly children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

/** A navigator's `screenLayout`, which keeps a crash to its own screen. */
export function guardScreen({ children }: { readonly children: ReactNode }): ReactElement {
  return <CrashGuard>{children}</CrashGuard>;
}
