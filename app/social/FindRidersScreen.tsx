import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AtSymbolIcon from 'react-native-heroicons/outline/AtSymbolIcon';
import { useDebounce } from 'use-debounce';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { SearchResults } from '@/components/social/SearchResults';
import { Field } from '@/components/ui/Field';
import { handlePrefixSchema, NAME_LIMITS } from '@/domain/rider/names';

/** Each search is billed, so it waits for a pause in typing. */
const PAUSE_MS = 300;

export function FindRidersScreen(): ReactElement {
  const { t } = useTranslation('social');
  const [typed, setTyped] = useState('');
  const parsed = handlePrefixSchema.safeParse(typed);
  const [prefix] = useDebounce(parsed.data ?? '', PAUSE_MS);
  const impossible = parsed.error?.issues.some((issue) => issue.code !== 'too_small');

  return (
    <Page grouped top={<TopBar title={t('search.title')} />}>
      <Field
        label={t('search.label')}
        icon={AtSymbolIcon}
        value={typed}
        error={impossible ? t('search.impossible', NAME_LIMITS) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        onChangeText={setTyped}
      />
      <SearchResults prefix={prefix} />
    </Page>
  );
}
