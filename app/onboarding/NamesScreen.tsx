import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AtSymbolIcon from 'react-native-heroicons/outline/AtSymbolIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Intro } from '@/components/layout/Intro';
import { Page } from '@/components/layout/Page';
import { PicturePicker } from '@/components/media/PicturePicker';
import { StepBar } from '@/components/onboarding/StepBar';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { UnitsRow } from '@/components/settings/UnitsRow';
import { useConfirmedSignOut } from '@/components/settings/useConfirmedSignOut';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SIZE, SPACE } from '@/constants/layout';
import { NAME_LIMITS } from '@/domain/rider/names';
import { useKeptForm } from '@/lib/hooks/useKeptForm';
import { useHandleCheck } from '@/lib/hooks/useOnboarding';
import { speak } from '@/lib/i18n/languages';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';
import type { Answers } from './answers';

export function NamesScreen({ navigation }: ScreenProps<'Names'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings', 'media']);
  const { riderId } = useSession();
  const { signOut } = useConfirmedSignOut();
  const handleCheck = useHandleCheck();
  const form = useFormContext<Answers>();
  const { control } = form;
  const [name, lang, units, avatar] = useWatch({
    control,
    name: ['displayName', 'lang', 'units', 'avatar'],
  });
  useKeptForm(form, { media: avatar, rest: lang, onRestore: (kept) => void speak(kept) });

  async function next(): Promise<void> {
    if (!(await form.trigger(['displayName', 'handle'], { shouldFocus: true }))) return;
    handleCheck.mutate(form.getValues('handle'), {
      onSuccess: (free) =>
        free
          ? navigation.navigate('HomeCity')
          : form.setError('handle', { message: 'handleTaken' }),
    });
  }

  return (
    <Page
      grouped
      top={
        <StepBar
          step="names"
          leading={
            <IconButton label={t('settings:signOut.action')} icon={XMarkIcon} onPress={signOut} />
          }
        />
      }
      footer={
        <>
          {handleCheck.error && <FailureCallout error={handleCheck.error} onRetry={next} />}
          <Button label={t('continue')} busy={handleCheck.isPending} onPress={next} />
        </>
      }
    >
      <View style={styles.heading}>
        <View style={styles.intro}>
          <Intro title={t('names.title')} body={t('names.body')} />
        </View>
        <PicturePicker
          label={t('media:profilePhoto')}
          selfie
          value={avatar}
          onChange={(chosen) => form.setValue('avatar', chosen, { shouldDirty: true })}
        >
          <Avatar riderId={riderId} name={name} size={SIZE.badge} picture={avatar} />
        </PicturePicker>
      </View>
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={t('names.name')}
          autoComplete="nickname"
          autoCapitalize="words"
          enterKeyHint="next"
          onChangeText={() => form.clearErrors('displayName')}
          onSubmitEditing={() => form.setFocus('handle')}
        />
        <FormField
          control={control}
          name="handle"
          label={t('names.handle')}
          icon={AtSymbolIcon}
          hint={t('names.handleHint', NAME_LIMITS)}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={() => form.clearErrors('handle')}
          onSubmitEditing={next}
        />
      </Card>
      <RowGroup>
        <LanguageRow
          value={lang}
          onChange={(chosen) => speak(chosen).then(() => form.setValue('lang', chosen))}
        />
        <UnitsRow value={units} onChange={(chosen) => form.setValue('units', chosen)} />
      </RowGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  intro: { flex: 1 },
});
