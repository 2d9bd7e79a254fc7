import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  readonly title: string;
  /** Without one, it blames the connection. */
  readonly body?: string;
  onRetry(): void;
}

export function ErrorState({ title, body, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ExclamationTriangleIcon}
      tone="warning"
      title={title}
      body={body ?? t('checkConnection')}
    >
      <Button label={t('retry')} look="tonal" size="small" onPress={onRetry} />
    </EmptyState>
  );
}
