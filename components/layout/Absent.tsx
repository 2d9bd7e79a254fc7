import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';

import { EmptyState } from '@/components/ui/EmptyState';
import { Unloaded } from '@/components/ui/Unloaded';

import { Page } from './Page';
import { TopBar } from './TopBar';

interface Props {
  readonly title: string;
  readonly query: ComponentProps<typeof Unloaded>['query'] & { readonly data: unknown };
}

/** In place of the screen for one thing, while that is loading, has failed, or has gone. */
export function Absent({ title, query }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Page grouped top={<TopBar title={title} />}>
      {query.data === undefined || query.isFetching ? (
        <Unloaded query={query} failedTitle={t('loadFailed')} rows={3} />
      ) : (
        <EmptyState icon={EyeSlashIcon} title={t('notAvailable')} body={t('failures.gone')} />
      )}
    </Page>
  );
}
