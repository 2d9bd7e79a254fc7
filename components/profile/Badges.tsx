import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Press } from '@/components/ui/Press';
import { OnwardIcon, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { BADGE_CODES } from '@/domain/rider/badges';
import type { Rider } from '@/domain/rider/rider';
import { useColors, useIsRoomy } from '@/lib/hooks/useTheme';

import { Medal } from './Medal';

/** A strip of all the medals, which opens what each is for. */
export function Badges({ badges = [] }: Pick<Rider, 'badges'>): ReactElement {
  const { t } = useTranslation('profile');
  const colors = useColors();
  const roomy = useIsRoomy();
  const [open, setOpen] = useState(false);
  const medals = BADGE_CODES.map((code) => ({
    code,
    earned: badges.some((badge) => badge.code === code),
  }));
  const tally = t('medals.tally', { earned: badges.length, total: medals.length });
  return (
    <>
      <Press
        label={`${t('medals.title')}, ${tally}`}
        style={styles.strip}
        onPress={() => setOpen(true)}
      >
        {medals.map((medal) => (
          <Medal key={medal.code} {...medal} />
        ))}
        <View style={styles.tally}>
          {roomy && (
            <Text type="small" color="secondText">
              {tally}
            </Text>
          )}
        </View>
        <OnwardIcon size={SIZE.smallIcon} color={colors.secondText} />
      </Press>
      {open && (
        <Sheet title={t('medals.title')} onClose={() => setOpen(false)}>
          <View style={styles.rows}>
            {medals.map((medal) => (
              <Row
                key={medal.code}
                picture={<Medal {...medal} />}
                title={t(`badges.${medal.code}.title`)}
                detail={t(`badges.${medal.code}.body`)}
                value={medal.earned ? t('medals.earned') : undefined}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.hair,
    minHeight: SIZE.touch,
    marginVertical: -SPACE.xs,
  },
  tally: { flex: 1, alignItems: 'flex-end' },
  rows: { marginHorizontal: -SPACE.lg },
});
