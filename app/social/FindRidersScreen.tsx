import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AtSymbolIcon from 'react-native-heroicons/outline/AtSymbolIcon';
import { useDebounce } from 'use-debounce';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { SearchResults } from '@/components/social/SearchResults';
import { Field } from '@/components/ui/Field';
import { handlePrefixSchema, NAME_LIMITS } from '@/domain/rider/names';
import { SEARCH_LIMITS } from '@/domain/search';

export function FindRidersScreen(): ReactElement {
  const { t } = useTranslation('social');
  const [typed, setTyped] = useState('');
  const parsed = handlePrefixSchema.safeParse(typed);
  const [prefix] = useDebounce(parsed.data ?? '', SEARCH_LIMITS.pauseMs);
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
