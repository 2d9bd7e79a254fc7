import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { preferencesSchema } from '@/domain/rider/preferences';
import { usePreference } from '@/lib/hooks/usePreferences';
import { themedStyles } from '@/lib/hooks/useTheme';
import { useUnsent } from '@/lib/hooks/useUnsent';

const CHOICES = preferencesSchema.shape.worldSharing.options;

export function WorldSharing(): ReactElement {
  const { t } = useTranslation('world');
  const styles = useStyles();
  const [sharing, setSharing] = usePreference('worldSharing');
  const isUnsent = useUnsent('preferences', ({ content }) => 'worldSharing' in content).length > 0;
  return (
    <View style={styles.sharing}>
      <View style={styles.row}>
        <Text type="label">{t('sharing.title')}</Text>
        <View style={styles.choices}>
          <Segmented
            label={t('sharing.title')}
            options={CHOICES.map((value) => ({ value, label: t(`sharing.names.${value}`) }))}
            value={sharing}
            onChange={setSharing}
          />
        </View>
      </View>
      <Text type="small" color="secondText" aria-live="polite">
        {isUnsent ? t('unsent') : t(`sharing.${sharing === 'off' ? 'unshared' : 'shared'}`)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sharing: {
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderColor: colors.hairline,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  choices: { flexGrow: 1, maxWidth: '100%' },
}));
