import { type ReactElement, use } from 'react';

import { VisibilityBanner } from '@/components/sharing/VisibilityBanner';
import { SessionContext } from '@/providers/contexts';

import { OfflineBanner } from './OfflineBanner';

/** What every screen must say while it holds. */
export function Banners(): ReactElement {
  return (
    <>
      {use(SessionContext) && <VisibilityBanner />}
      <OfflineBanner />
    </>
  );
}
