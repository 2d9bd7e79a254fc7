import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { FramedMap } from '@/components/map/FramedMap';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { decodePath } from '@/domain/geo/polyline';
import type { PrivateArea } from '@/domain/privacy/privateArea';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { useSession } from '@/providers/contexts';

/** The rider's private areas, with the chosen one on a map. */
export function AreaList({
  areas,
}: {
  readonly areas: readonly PrivateArea[];
}): ReactElement | null {
  const { t } = useTranslation('sharing');
  const { remove } = useSession().areas;
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = areas.find((area) => area.id === chosenId) ?? areas.at(-1);
  if (!chosen) return null;

  const removeChosen = async (): Promise<void> => {
    if (await confirm(t('areas.delete', { returnObjects: true }))) await attempt(remove(chosen.id));
  };

  return (
    <>
      <Text color="secondText">{t('areas.body')}</Text>
      <View style={styles.map}>
        <FramedMap label={chosen.name} places={decodePath(chosen.outline)} interactive={false} />
      </View>
      <RowGroup>
        {areas.map(({ id, name }) => (
          <Row
            key={id}
            icon={ShieldCheckIcon}
            title={name}
            chosen={id === chosen.id}
            onPress={() => setChosenId(id)}
          />
        ))}
        <Button
          label={t('areas.deleteNamed', { name: chosen.name })}
          look="plainDanger"
          onPress={removeChosen}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.3, borderRadius: RADIUS.card, overflow: 'hidden' },
});
