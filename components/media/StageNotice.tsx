import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { STAGE } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';

interface Props {
  readonly title: string;
  readonly body?: string;
  onRetry(): void;
}

/** Says, in the middle of a dark screen, why there is no picture. */
export function StageNotice({ title, body, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.middle}>
      <View role="alert" style={styles.notice}>
        <Text type="heading" color="onFill" centred>
          {title}
        </Text>
        <Text type="small" color="onFill" centred>
          {body ?? t('checkConnection')}
        </Text>
        <Button label={t('retry')} size="small" onPress={onRetry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: SPACE.xxl,
    pointerEvents: 'box-none',
  },
  notice: {
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: STAGE.veil,
  },
});
