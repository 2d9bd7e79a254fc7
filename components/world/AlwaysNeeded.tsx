import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { reportError } from '@/lib/utils/reportError';
import { useServices } from '@/providers/contexts';

export function AlwaysNeeded({ title }: { readonly title?: string }): ReactElement {
  const { t } = useTranslation(['world', 'ride']);
  const { location } = useServices();
  return (
    <Callout title={title} body={t('exploring.needsAlways')}>
      <Button
        label={t('ride:location.openSettings')}
        look="plain"
        size="small"
        onPress={() => location.openSystemSettings().catch(reportError)}
      />
    </Callout>
  );
}
