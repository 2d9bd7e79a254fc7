import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Absent } from '@/components/layout/Absent';
import { Callout } from '@/components/ui/Callout';
import { useConfirm } from '@/components/ui/Dialog';
import { useAttach } from '@/lib/hooks/useComposer';
import { useSavedRoute } from '@/lib/hooks/useRoutes';
import { useSend } from '@/lib/hooks/useUnsent';
import { SUBJECT } from '@/lib/services/outbox/parcel';

import { TrackReport } from './TrackReport';

export function OwnRoute({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation(['routes', 'common', 'feed']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const send = useSend();
  const attach = useAttach();
  const { query, route } = useSavedRoute(id);
  if (!route) return <Absent title={t('one')} query={query} />;

  const post = async (): Promise<void> => {
    if (await attach(route)) navigation.navigate('Compose');
  };

  async function remove(): Promise<void> {
    if (!(await confirm(t('delete', { returnObjects: true })))) return;
    navigation.goBack();
    await send(SUBJECT.route(id), 'routeRemoval', { id });
  }

  const menu = [
    route.shareable && { label: t('feed:compose.send'), icon: PencilSquareIcon, onPress: post },
    { label: t('common:delete'), icon: TrashIcon, danger: true, onPress: remove },
  ];
  return (
    <TrackReport source={{ kind: 'route', id }} route={route} menu={menu}>
      {route.track.line.length === 0 && <Callout body={t('withdrawn')} />}
    </TrackReport>
  );
}
