import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { BlockRow } from '@/components/social/BlockRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Unloaded } from '@/components/ui/Unloaded';
import { useBlocks, useTies, useUnsentBlocks } from '@/lib/hooks/useTies';

export function BlockedRidersScreen(): ReactElement {
  const { t } = useTranslation('social');
  const blocked = new Set(useTies().blocking);
  const { query, rows: loaded } = useBlocks();
  const known = new Map([...useUnsentBlocks(), ...loaded].map((block) => [block.blockedId, block]));
  const blocks = [...known.values()].filter((block) => blocked.has(block.blockedId));

  function rest(): ReactElement | null {
    if (blocked.size === 0 && query.data) {
      return <EmptyState icon={NoSymbolIcon} title={t('blocked.none')} body={t('blocked.body')} />;
    }
    if (query.data && blocks.length === blocked.size) return null;
    if (!query.hasNextPage || query.isError || query.fetchStatus !== 'idle') {
      return <Unloaded query={query} failedTitle={t('blocked.failed')} rows={2} />;
    }
    return (
      <Button
        label={t('blocked.more')}
        look="tonal"
        size="small"
        onPress={() => query.fetchNextPage()}
      />
    );
  }

  return (
    <Page grouped top={<TopBar title={t('blocked.title')} />}>
      {blocks.length > 0 && (
        <RowGroup>
          {blocks.map((block) => (
            <BlockRow key={block.blockedId} {...block} />
          ))}
        </RowGroup>
      )}
      {rest()}
    </Page>
  );
}
