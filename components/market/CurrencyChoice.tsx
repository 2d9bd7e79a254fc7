import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/layout';
import { findCurrencies } from '@/lib/i18n/currencies';

interface Props {
  readonly value: string;
  onChange(code: string): void;
}

const MOST_SHOWN = 4;

/** A row that opens into a search. In a sheet, the keyboard would cover the results. */
export function CurrencyChoice({ value, onChange }: Props): ReactElement {
  const { t, i18n } = useTranslation('market');
  const [sought, setSought] = useState<string | null>(null);
  const found = sought ? findCurrencies(sought, i18n.language).slice(0, MOST_SHOWN) : [];
  return (
    <View style={styles.rows}>
      <Row
        icon={BanknotesIcon}
        title={t('form.currency')}
        value={value}
        onPress={() => setSought(sought === null ? '' : null)}
      />
      {sought !== null && (
        <View style={styles.search}>
          <Field
            label={t('form.findCurrency')}
            icon={MagnifyingGlassIcon}
            value={sought}
            error={sought && found.length === 0 ? t('form.noCurrency') : undefined}
            autoCorrect={false}
            autoFocus
            enterKeyHint="search"
            onChangeText={setSought}
          />
        </View>
      )}
      {found.length > 0 && (
        <View role="radiogroup" aria-label={t('form.currency')}>
          {found.map(({ code, name }) => (
            <Row
              key={code}
              title={name}
              value={code}
              chosen={code === value}
              onPress={() => {
                setSought(null);
                onChange(code);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm },
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
