import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import TagIcon from 'react-native-heroicons/outline/TagIcon';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  readonly reason: 'noMatch' | 'nothing' | 'mine';
  /** Given while a distance narrows the search. */
  onWiden?(): void;
}

export function NoListings({ reason, onWiden }: Props): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const isSearch = reason === 'noMatch';
  return (
    <EmptyState
      icon={isSearch ? MagnifyingGlassIcon : TagIcon}
      {...t(`empty.${reason}`, { returnObjects: true })}
    >
      {!isSearch && (
        <Button label={t('sell')} size="small" onPress={() => navigation.navigate('NewListing')} />
      )}
      {onWiden && <Button label={t('empty.widen')} look="tonal" size="small" onPress={onWiden} />}
    </EmptyState>
  );
}
