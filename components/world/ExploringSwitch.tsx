import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { SPACE } from '@/constants/layout';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { useExploring } from '@/lib/hooks/useExploring';
import { useSession } from '@/providers/contexts';

import { AlwaysNeeded } from './AlwaysNeeded';
import { ExploringSheet } from './ExploringSheet';

export function ExploringSwitch(): ReactElement {
  const { t } = useTranslation('world');
  const { explorer } = useSession();
  const attempt = useAttempt();
  const { isOn, isAllowed, isFull } = useExploring();
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <Text type="label" style={styles.title}>
          {t('exploring.title')}
        </Text>
        <Toggle
          label={t('exploring.title')}
          value={isOn}
          onChange={(on) => (on ? setIsExplaining(true) : attempt(explorer.switchOff()))}
        />
      </View>
      {isOn && !isAllowed && <AlwaysNeeded title={t('exploring.paused')} />}
      {isOn && isFull && <Callout body={t('exploring.full')} />}
      {isExplaining && <ExploringSheet onClose={() => setIsExplaining(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
