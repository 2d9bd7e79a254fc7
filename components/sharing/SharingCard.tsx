import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Floating } from '@/components/ui/Floating';
import { Point } from '@/components/ui/Point';
import { Toggle } from '@/components/ui/Toggle';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePreference } from '@/lib/hooks/usePreferences';
import { useVisibility } from '@/lib/hooks/useSharing';

import { FirstShareSheet } from './FirstShareSheet';
import { VISIBILITY_LOOKS } from './visibilityLooks';

/** The sharing switch, with what other riders can see right now. */
export function SharingCard(): ReactElement {
  const { t } = useTranslation('sharing');
  const visibility = useVisibility();
  const [sharing, setSharing] = usePreference('shareLive');
  const [explained] = usePreference('sharingExplained');
  const [explaining, setExplaining] = useState(false);

  return (
    <Floating radius={RADIUS.sheet} style={styles.card}>
      <Point
        {...VISIBILITY_LOOKS[visibility]}
        title={t('toggle')}
        body={t(`visibility.${visibility}`)}
      >
        <Toggle
          label={t('toggle')}
          value={sharing}
          onChange={(on) => (on && !explained ? setExplaining(true) : setSharing(on))}
        />
      </Point>
      {explaining && <FirstShareSheet onClose={() => setExplaining(false)} />}
    </Floating>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.sm, paddingEnd: SPACE.md } });
