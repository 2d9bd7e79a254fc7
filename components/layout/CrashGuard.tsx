import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';

import { Page } from './Page';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <ErrorState {...t('crashed', { returnObjects: true })} onRetry={resetErrorBoundary} />
    </Page>
  );
}

/** Catches a crashed screen. The recorder runs outside React, so a ride goes on. */
export function CrashGuard({ children }: { readonly children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
