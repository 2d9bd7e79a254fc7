import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Absent } from '@/components/layout/Absent';
import { MeetupForm } from '@/components/meetups/MeetupForm';
import { useMeetup } from '@/lib/hooks/useMeetups';

import type { ScreenProps } from '../navigation/Stack';

function FilledForm({
  id,
  ...form
}: ComponentProps<typeof MeetupForm> & { id: string }): ReactElement {
  const { t } = useTranslation('meetups');
  const query = useMeetup(id);
  if (!query.data) return <Absent title={t('edit')} query={query} />;
  return <MeetupForm {...form} before={query.data} />;
}

export function EditMeetupScreen({ navigation, route }: ScreenProps<'EditMeetup'>): ReactElement {
  const { id, savedRouteId } = route.params;
  const form = {
    chosenRouteId: savedRouteId,
    onRemoveRoute: () => navigation.setParams({ savedRouteId: null }),
  };
  return id ? <FilledForm {...form} id={id} /> : <MeetupForm {...form} />;
}
