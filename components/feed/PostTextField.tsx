import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { SIZE } from '@/constants/layout';
import { FEED_LIMITS } from '@/domain/feed/limits';
import { tidyProse } from '@/domain/text';

interface Props {
  readonly value: string;
  onChangeText(text: string): void;
}

export function PostTextField(props: Props): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const counted = { length: tidyProse(props.value).length, longest: FEED_LIMITS.longestPost };
  return (
    <Field
      {...props}
      label={t('compose.text')}
      placeholder={t('compose.prompt')}
      hint={t('common:counter', counted)}
      error={counted.length > counted.longest ? t('common:counterOver', counted) : undefined}
      multiline
      style={styles.text}
    />
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 2 * SIZE.field, maxHeight: 4 * SIZE.field, textAlignVertical: 'top' },
});
