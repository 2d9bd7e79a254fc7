import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Absent } from '@/components/layout/Absent';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { PicturePicker } from '@/components/media/PicturePicker';
import { CitySearch } from '@/components/onboarding/CitySearch';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SIZE } from '@/constants/layout';
import type { City } from '@/domain/cities/city';
import { NAME_LIMITS } from '@/domain/rider/names';
import { changesTo, profileOf, profileSchema, type Rider } from '@/domain/rider/rider';
import { tidyProse } from '@/domain/text';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { useKeptForm } from '@/lib/hooks/useKeptForm';
import { useIsPreparingMedia } from '@/lib/hooks/useMedia';
import { useChangeProfile, useOwnRider } from '@/lib/hooks/useRiders';

const EDITED = { shouldDirty: true } as const;

function Editor({ rider }: { readonly rider: Rider }): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'onboarding', 'media']);
  const [before] = useState(() => profileOf(rider));
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: before,
  });
  const { control, handleSubmit, setValue, formState } = form;
  const [name, bio, avatar] = useWatch({ control, name: ['displayName', 'bio', 'avatar'] });
  const [city, setCity] = useState(rider.homeCity);
  const [searching, setSearching] = useState(false);
  const endSearch = (): void => setSearching(false);
  const forget = useKeptForm(form, {
    media: avatar,
    rest: city,
    onRestore: (kept) => setCity(kept),
  });
  const leave = useLeaveGuard(formState.isDirty, forget);
  const change = useChangeProfile();
  const preparing = useIsPreparingMedia();
  useBackButton(searching, endSearch);

  function move(chosen: City): void {
    setCity(chosen);
    setValue('homeCityId', chosen.id, EDITED);
    endSearch();
  }
  const save = handleSubmit(async (after) => {
    if (await change(changesTo(before, after))) leave();
  });

  if (searching) {
    const close = <IconButton label={t('common:close')} icon={XMarkIcon} onPress={endSearch} />;
    return (
      <Page grouped top={<TopBar title={t('edit')} leading={close} />}>
        <CitySearch onChoose={move} />
      </Page>
    );
  }
  return (
    <Page
      grouped
      top={<TopBar title={t('edit')} />}
      footer={
        <Button
          label={t('common:save')}
          busy={formState.isSubmitting}
          disabled={preparing}
          onPress={save}
        />
      }
    >
      <PicturePicker
        label={t('media:profilePhoto')}
        selfie
        value={avatar}
        onChange={(chosen) => setValue('avatar', chosen, EDITED)}
      >
        <Avatar riderId={rider.id} name={name} size={SIZE.thumbnail} picture={avatar} />
      </PicturePicker>
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={t('onboarding:names.name')}
          autoComplete="nickname"
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="bio"
          label={t('bio')}
          hint={t('common:counter', {
            length: tidyProse(bio).length,
            longest: NAME_LIMITS.longestBio,
          })}
          multiline
          style={styles.bio}
        />
      </Card>
      <RowGroup caption={t('onboarding:city.label')}>
        <Row icon={MapPinIcon} title={city.name} onPress={() => setSearching(true)} />
      </RowGroup>
    </Page>
  );
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const query = useOwnRider();
  return query.data ? <Editor rider={query.data} /> : <Absent title={t('edit')} query={query} />;
}

const styles = StyleSheet.create({ bio: { minHeight: 2 * SIZE.field, textAlignVertical: 'top' } });
