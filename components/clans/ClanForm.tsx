import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { PicturePicker } from '@/components/media/PicturePicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { SIZE } from '@/constants/layout';
import { type Clan, CLAN_LIMITS, clanFormSchema } from '@/domain/clans/clan';
import { useSaveClan } from '@/lib/hooks/useClans';
import { useKeptForm } from '@/lib/hooks/useKeptForm';
import { useIsPreparingMedia } from '@/lib/hooks/useMedia';
import { useServices } from '@/providers/contexts';

import { ClanEmblem } from './ClanEmblem';

export function ClanForm({ before }: { readonly before?: Clan }): ReactElement {
  const { t } = useTranslation(['clans', 'common']);
  const navigation = useNavigation();
  const { random } = useServices();
  const save = useSaveClan();
  const preparing = useIsPreparingMedia();
  const form = useForm({
    resolver: zodResolver(clanFormSchema),
    defaultValues: {
      id: before?.id ?? random.id(),
      name: before?.name ?? '',
      tag: before?.tag ?? '',
      emblem: before?.emblem ?? null,
    },
  });
  const { control, formState, handleSubmit, setValue } = form;
  const [id, tag, emblem] = useWatch({ control, name: ['id', 'tag', 'emblem'] });
  const forget = useKeptForm(form, { media: emblem });
  const leave = useLeaveGuard(formState.isDirty, forget);

  function onSuccess(): void {
    leave();
    if (!before) navigation.navigate('Clan', { id });
  }
  const send = handleSubmit((clan) => save.mutate(clan, { onSuccess }));

  return (
    <Page
      grouped
      top={<TopBar title={t(before ? 'edit' : 'create')} />}
      footer={
        <>
          {save.error && <FailureCallout error={save.error} onRetry={send} />}
          <Button
            label={t(before ? 'common:save' : 'form.create')}
            disabled={preparing}
            busy={save.isPending}
            onPress={send}
          />
        </>
      }
    >
      <PicturePicker
        label={t('form.emblem')}
        value={emblem}
        onChange={(picture) => setValue('emblem', picture, { shouldDirty: true })}
      >
        <ClanEmblem clan={{ id, tag: tag.trim().toUpperCase(), emblem }} size={SIZE.thumbnail} />
      </PicturePicker>
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('form.name')}
          autoCapitalize="words"
          maxLength={CLAN_LIMITS.longestClanName}
        />
        <FormField
          control={control}
          name="tag"
          label={t('form.tag')}
          hint={t('form.tagHint', CLAN_LIMITS)}
          limits={CLAN_LIMITS}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      {!before && <Text color="secondText">{t('form.explained', CLAN_LIMITS)}</Text>}
    </Page>
  );
}
