import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { reportError } from '@/lib/utils/reportError';
import { useServices } from '@/providers/contexts';

export function CameraDenied(): ReactElement {
  const { t } = useTranslation('media');
  const { location } = useServices();
  return (
    <Callout body={t('camera.denied')}>
      <Button
        label={t('camera.openSettings')}
        look="plain"
        size="small"
        onPress={() => location.openSystemSettings().catch(reportError)}
      />
    </Callout>
  );
}
