import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { SIZE } from '@/constants/layout';
import type { ListingEntries } from '@/domain/market/form';
import { CATEGORIES, CONDITIONS, MARKET_LIMITS } from '@/domain/market/listing';

import { Choice } from './Choice';

export function ItemFields(): ReactElement {
  const { t } = useTranslation('market');
  const { control } = useFormContext<ListingEntries>();
  const category = useController({ control, name: 'category' }).field;
  const condition = useController({ control, name: 'condition' }).field;
  return (
    <Section caption={t('form.item')}>
      <FormField control={control} name="title" label={t('form.title')} limits={MARKET_LIMITS} />
      <Choice
        label={t('form.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        value={category.value}
        onChange={category.onChange}
      />
      <Choice
        label={t('form.condition')}
        options={CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }))}
        value={condition.value}
        onChange={condition.onChange}
      />
      <FormField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionExample')}
        multiline
        textAlignVertical="top"
        style={styles.description}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 2 * SIZE.field } });
