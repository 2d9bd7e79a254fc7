import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Absent } from '@/components/layout/Absent';
import { ReadOnlyNotice } from '@/components/subscription/ReadOnlyNotice';
import { Callout } from '@/components/ui/Callout';
import { useConfirm } from '@/components/ui/Dialog';
import { mayBePublic } from '@/domain/routes/route';
import { useAttach } from '@/lib/hooks/useComposer';
import { useRequest } from '@/lib/hooks/useRequest';
import { useChangeRoute, useSavedRoute } from '@/lib/hooks/useRoutes';
import { useIsReadOnly, useRemoveRoute } from '@/lib/hooks/useSaveRoute';
import { useShareLink } from '@/lib/hooks/useShareLink';

import { TrackReport } from './TrackReport';
import { VisibilityChip } from './VisibilityChip';

export function OwnRoute({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation(['routes', 'common', 'feed']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const removeRoute = useRemoveRoute(id);
  const attach = useAttach();
  const shareLink = useShareLink();
  const change = useRequest(useChangeRoute());
  const { query, route } = useSavedRoute(id);
  const readOnly = useIsReadOnly(id);
  if (!route) return <Absent title={t('one')} query={query} />;

  const { name, sharedId, visibility } = route;
  const isPublic = visibility === 'public';
  const edit = (): void => navigation.navigate('EditRoute', { id });
  const withdraw = (): void => change.mutate({ id, name, visibility: 'private' });
  const share = (): void =>
    sharedId
      ? shareLink('routes', sharedId)
      : navigation.navigate('EditRoute', { id, toShare: true });
  const post = async (): Promise<void> => {
    if (await attach(route)) navigation.navigate('Compose');
  };

  async function remove(): Promise<void> {
    if (!(await confirm(t('delete', { returnObjects: true })))) return;
    navigation.goBack();
    await removeRoute();
  }

  const hasLink = isPublic || (mayBePublic(route) && !readOnly);
  const menu = [
    !readOnly && { label: t('common:edit'), icon: PencilIcon, onPress: edit },
    hasLink && { label: t('shareLink'), icon: LinkIcon, onPress: share },
    isPublic && { label: t('makePrivate'), icon: LockClosedIcon, onPress: withdraw },
    route.shareable && { label: t('feed:compose.send'), icon: PencilSquareIcon, onPress: post },
    { label: t('common:delete'), icon: TrashIcon, danger: true, onPress: remove },
  ];
  return (
    <TrackReport source={{ kind: 'route', id }} route={route} menu={menu} own>
      {mayBePublic(route) && <VisibilityChip visibility={visibility} />}
      {route.track.line.length === 0 && <Callout body={t('withdrawn')} />}
      {readOnly && <ReadOnlyNotice />}
    </TrackReport>
  );
}
