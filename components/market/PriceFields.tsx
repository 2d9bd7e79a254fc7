import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { type ListingEntries, settlePrice, type TypedPrice } from '@/domain/market/form';
import { readPrice } from '@/domain/market/price';
import { useFormat } from '@/lib/hooks/useFormat';

import { Choice } from './Choice';
import { CurrencyChoice } from './CurrencyChoice';

/** Shows how the typed price was understood, and asks where it can be read in two ways. */
export function PriceFields(): ReactElement {
  const { t } = useTranslation('market');
  const format = useFormat();
  const { control, setValue, trigger } = useFormContext<ListingEntries>();
  const { errors } = useFormState({ control });
  const price = useWatch({ control, name: 'price' });
  const { typed, currency, decimalMark, meant } = price;
  const readings = readPrice(typed, currency, decimalMark);
  const settled = settlePrice(price);

  function change(part: Partial<TypedPrice>): void {
    setValue('price', { ...price, ...part }, { shouldDirty: true });
    if (errors.price) void trigger('price.typed');
  }

  return (
    <Card>
      <FormField
        control={control}
        name="price.typed"
        label={t('form.price')}
        hint={
          typeof settled === 'string'
            ? t('form.priceHint')
            : t('form.shownAs', { price: format.price(settled) })
        }
        limits={{ currency }}
        inputMode="decimal"
      />
      {typeof readings !== 'string' && readings.length > 1 && (
        <Choice
          label={t('form.whichPrice')}
          options={readings.map((value) => ({
            value,
            label: format.price({ priceMinor: value, currency }),
          }))}
          value={meant ?? NaN}
          onChange={(chosen) => change({ meant: chosen })}
        />
      )}
      <CurrencyChoice
        value={currency}
        onChange={(code) => change({ currency: code, meant: null })}
      />
    </Card>
  );
}
