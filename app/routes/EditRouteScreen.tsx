import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Absent } from '@/components/layout/Absent';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { PublicPreview } from '@/components/routes/PublicPreview';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { FormField } from '@/components/ui/FormField';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { ROUTE_INPUTS } from '@/domain/routes/callables';
import { mayBePublic, type Route, ROUTE_VISIBILITIES } from '@/domain/routes/route';
import { usePublicLine } from '@/lib/hooks/usePublicLine';
import { useChangeRoute, useSavedRoute } from '@/lib/hooks/useRoutes';
import { useShareLink } from '@/lib/hooks/useShareLink';
import { useUnsent } from '@/lib/hooks/useUnsent';

import type { ScreenProps } from '../navigation/Stack';

function Editor({
  route,
  toShare,
}: {
  readonly route: Route;
  readonly toShare?: boolean;
}): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const { id, name } = route;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ROUTE_INPUTS.changeRoute),
    defaultValues: { id, name, visibility: toShare ? 'public' : route.visibility },
  });
  const { value: visibility, onChange } = useController({ control, name: 'visibility' }).field;
  const leave = useLeaveGuard(formState.isDirty);
  const shareLink = useShareLink();
  const change = useMutation({ mutationFn: useChangeRoute() });
  const line = usePublicLine(route, visibility === 'public');
  const isUnsent = useUnsent('route', ({ content }) => content.route.id === id).length > 0;

  const publishing = visibility === 'public' && route.visibility === 'private';
  const waiting = isUnsent || (publishing && line.awaitsSecrets);
  function onSuccess({ sharedId }: Route): void {
    leave();
    if (toShare && sharedId) shareLink('routes', sharedId);
  }
  const save = handleSubmit((changed) => change.mutate(changed, { onSuccess }));

  return (
    <Page
      grouped
      top={<TopBar title={t('edit.title')} />}
      footer={
        <>
          {change.error && <FailureCallout error={change.error} onRetry={save} />}
          {waiting && (
            <Text type="small" color="secondText" centred>
              {t('edit.waiting')}
            </Text>
          )}
          <Button
            label={t(publishing ? 'makePublic' : 'common:save')}
            busy={change.isPending}
            disabled={waiting || (publishing && !line.track?.line.length)}
            onPress={save}
          />
        </>
      }
    >
      <Card>
        <FormField control={control} name="name" label={t('edit.name')} />
        {mayBePublic(route) && (
          <Segmented
            label={t('edit.visibility')}
            options={ROUTE_VISIBILITIES.map((value) => ({
              value,
              label: t(`visibility.${value}.title`),
            }))}
            value={visibility}
            onChange={onChange}
          />
        )}
        <Text type="small" color="secondText">
          {t(mayBePublic(route) ? `visibility.${visibility}.body` : 'edit.copy')}
        </Text>
      </Card>
      {visibility === 'public' && <PublicPreview {...line} />}
    </Page>
  );
}

export function EditRouteScreen({ route: { params } }: ScreenProps<'EditRoute'>): ReactElement {
  const { t } = useTranslation('routes');
  const { query, route } = useSavedRoute(params.id);
  if (!route) return <Absent title={t('edit.title')} query={query} />;
  return <Editor route={route} toShare={params.toShare} />;
}
