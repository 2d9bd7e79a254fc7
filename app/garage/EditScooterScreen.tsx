import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScooterFields } from '@/components/garage/ScooterFields';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { Text } from '@/components/ui/Text';
import { type ScooterForm, scooterFormOf, scooterFormSchema } from '@/domain/garage/scooterForm';
import { failureOf } from '@/lib/api/errors';
import { useGarage, useSaveScooter } from '@/lib/hooks/useGarage';
import { useKeptForm } from '@/lib/hooks/useKeptForm';
import { useIsPreparingMedia } from '@/lib/hooks/useMedia';
import { usePreference } from '@/lib/hooks/usePreferences';
import { useServices, useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function EditScooterScreen({
  navigation,
  route: { params },
}: ScreenProps<'EditScooter'>): ReactElement {
  const { t } = useTranslation(['garage', 'common']);
  const { random } = useServices();
  // Made once, so that saving again after a lost reply adds no second scooter.
  const [id, setId] = useState(() => params?.id ?? random.id());
  const before = useGarage(useSession().riderId).data?.find((scooter) => scooter.id === id);
  const [units] = usePreference('units');
  const schema = scooterFormSchema(units);
  const form = useForm<ScooterForm>({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: scooterFormOf(before ?? {}, units),
  });
  const { control, handleSubmit, formState } = form;
  const media = useWatch({ control, name: 'photos' });
  const forget = useKeptForm(form, { media, rest: id, onRestore: (kept) => setId(kept) });
  const leave = useLeaveGuard(formState.isDirty, forget);
  const preparing = useIsPreparingMedia();
  const { saving, uploaded } = useSaveScooter();

  function onError(error: Error): void {
    const reason = failureOf(error);
    if (reason === 'scooter_limit') navigation.navigate('Paywall', { reason });
  }
  const save = handleSubmit((typed) =>
    saving.mutate(
      { id, isEdit: Boolean(params), ...schema.parse(typed) },
      { onSuccess: leave, onError },
    ),
  );

  return (
    <Page
      grouped
      top={<TopBar title={t(params ? 'edit' : 'add')} />}
      footer={
        <>
          {saving.error && <FailureCallout error={saving.error} onRetry={save} />}
          {uploaded !== null && (
            <Text type="small" color="secondText" centred>
              {t('common:sending.uploading', { percent: Math.round(uploaded * 100) })}
            </Text>
          )}
          <Button
            label={t('common:save')}
            busy={saving.isPending}
            disabled={preparing}
            onPress={save}
          />
        </>
      }
    >
      <ScooterFields control={control} />
    </Page>
  );
}
