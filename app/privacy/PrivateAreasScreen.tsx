import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { PrivateArea } from '@/domain/privacy/privateArea';
import { cellOfArea } from '@/domain/world/secrecy';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function PrivateAreasScreen({ navigation }: ScreenProps<'PrivateAreas'>): ReactElement {
  const { t } = useTranslation(['sharing', 'world']);
  const { areas } = useSession();
  const { value, fresh, refreshFailed } = useStore(areas.state);

  function group(some: readonly PrivateArea[], caption?: string): ReactElement | null {
    if (some.length === 0) return null;
    return (
      <RowGroup caption={caption}>
        {[...some]
          .sort((a, b) => a.name.localeCompare(b.name))
          .map(({ id, name }) => (
            <Row
              key={id}
              icon={ShieldCheckIcon}
              title={name}
              onPress={() => navigation.navigate('EditArea', { id })}
            />
          ))}
      </RowGroup>
    );
  }

  function content(): ReactElement {
    if (value.length > 0) {
      return (
        <>
          <Text color="secondText">{t('areas.body')}</Text>
          {group(value.filter((area) => !cellOfArea(area)))}
          {group(value.filter(cellOfArea), t('world:privateCells'))}
        </>
      );
    }
    if (fresh || areas.wasStored)
      return <EmptyState icon={ShieldCheckIcon} title={t('areas.none')} body={t('areas.body')} />;
    if (refreshFailed) return <ErrorState title={t('areas.loadFailed')} onRetry={areas.refresh} />;
    return <Skeleton rows={2} />;
  }

  return (
    <Page
      grouped
      top={<TopBar title={t('areas.title')} />}
      footer={
        <Button
          label={t('areas.add')}
          icon={PlusIcon}
          onPress={() => navigation.navigate('EditArea', {})}
        />
      }
    >
      {content()}
    </Page>
  );
}
