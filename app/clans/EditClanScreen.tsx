import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClanForm } from '@/components/clans/ClanForm';
import { Absent } from '@/components/layout/Absent';
import { useClan } from '@/lib/hooks/useClans';

import type { ScreenProps } from '../navigation/Stack';

function FilledForm({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('clans');
  const query = useClan(id);
  return query.data ? <ClanForm before={query.data} /> : <Absent title={t('edit')} query={query} />;
}

export function EditClanScreen({ route: { params } }: ScreenProps<'EditClan'>): ReactElement {
  return params.id ? <FilledForm id={params.id} /> : <ClanForm />;
}
