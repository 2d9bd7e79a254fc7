import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaTray } from '@/components/media/MediaTray';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { SIZE } from '@/constants/layout';
import { GARAGE_LIMITS } from '@/domain/garage/scooter';
import type { ScooterForm } from '@/domain/garage/scooterForm';
import { useFormat } from '@/lib/hooks/useFormat';

export function ScooterFields({
  control,
}: {
  readonly control: Control<ScooterForm>;
}): ReactElement {
  const { t } = useTranslation('garage');
  const { value, onChange } = useController({ control, name: 'photos' }).field;
  const { unit, text: farthest } = useFormat().roughDistance(GARAGE_LIMITS.mostStartKm);
  const form = { control, limits: { ...GARAGE_LIMITS, farthest } };
  const named = { ...form, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <Card>
        <MediaTray media={value} most={GARAGE_LIMITS.mostScooterPhotos} onChange={onChange} />
      </Card>
      <Card>
        <FormField {...named} name="make" label={t('form.make')} />
        <FormField {...named} name="model" label={t('form.model')} />
        <FormField {...form} name="year" label={t('form.year')} inputMode="numeric" />
        <FormField
          {...form}
          name="startKm"
          label={t('form.start', { unit })}
          hint={t('form.startHint')}
          inputMode="numeric"
        />
        <FormField
          {...form}
          name="mods"
          label={t('mods')}
          hint={t('form.modsHint')}
          multiline
          style={styles.mods}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ mods: { minHeight: 2 * SIZE.touch, textAlignVertical: 'top' } });
