import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';
import type { Plan } from '@/lib/ports/Billing';

interface Props {
  readonly plans: readonly Plan[];
  readonly chosenId: string;
  onChoose(id: string): void;
}

/** The stores want the billed price to be the most prominent one, so it is the only one. */
export function PlanChoice({ plans, chosenId, onChoose }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('plan')} style={styles.plans}>
      {plans.map(({ id, period, price }) => {
        const per = t(`periods.${period}.per`);
        return (
          <Press
            key={id}
            label={`${price} ${per}`}
            role="radio"
            aria-checked={id === chosenId}
            style={[styles.plan, id === chosenId && styles.chosen]}
            onPress={() => onChoose(id)}
          >
            <Text type="figure">{price}</Text>
            <Text type="small">{per}</Text>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  plan: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.tint, backgroundColor: colors.tintWash },
}));
