import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RADIUS, SPACE } from '@/constants/layout';
import { useInvite } from '@/lib/hooks/useShareLink';

export function FindCompany(): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const invite = useInvite();
  return (
    <View style={styles.row}>
      <Button
        label={t('invite.action')}
        look="tonal"
        size="small"
        style={styles.button}
        onPress={invite}
      />
      <Button
        label={t('search.title')}
        look="tonal"
        size="small"
        style={styles.button}
        onPress={() => navigation.navigate('FindRiders')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.md,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill },
});
