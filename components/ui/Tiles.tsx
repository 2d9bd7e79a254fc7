import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/layout';
import { useColors } from '@/lib/hooks/useTheme';

import { Card } from './Card';
import { Columns } from './Columns';
import type { MenuItem } from './Menu';
import { Press } from './Press';
import { Text } from './Text';

/** Ways to other screens, two in a row where their labels fit. */
export function Tiles({ items }: { readonly items: readonly MenuItem[] }): ReactElement {
  const colors = useColors();
  return (
    <Columns stacking>
      {items.map(({ label, icon: Glyph, onPress }) => (
        <Press key={label} label={label} style={styles.press} onPress={onPress}>
          <Card style={styles.tile}>
            <Glyph size={SIZE.icon} color={colors.tint} />
            <Text type="smallLabel" style={styles.label}>
              {label}
            </Text>
          </Card>
        </Press>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  press: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.field,
    paddingVertical: SPACE.sm,
    paddingEnd: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
