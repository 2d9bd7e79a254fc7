import { type ComponentProps, type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';

import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import type { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Press } from './Press';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface MenuItem {
  readonly label: string;
  readonly icon: Icon;
  readonly danger?: boolean;
  onPress(): void;
}

interface Props {
  readonly label: string;
  readonly items: readonly (MenuItem | false)[];
}

export function MenuSheet({ label, items, onClose }: Props & { onClose(): void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Sheet title={label} onClose={onClose}>
      <View style={styles.items}>
        {items
          .filter((item) => item !== false)
          .map(({ icon: Glyph, danger, ...item }) => (
            <Press
              key={item.label}
              label={item.label}
              style={styles.item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            >
              <Glyph size={SIZE.icon} color={danger ? colors.danger : colors.tint} />
              <Text color={danger ? 'danger' : 'text'} style={styles.label}>
                {item.label}
              </Text>
            </Press>
          ))}
      </View>
    </Sheet>
  );
}

/** A "more" button and the sheet of actions behind it. */
export function Menu(props: Props & Pick<ComponentProps<typeof IconButton>, 'look'>): ReactElement {
  const { label, items, look = 'bare' } = props;
  // The items as they were at the press, since a list may hand this row to another thing meanwhile.
  const [shown, setShown] = useState<Props['items'] | null>(null);
  function open(): void {
    Keyboard.dismiss();
    setShown(items);
  }
  return (
    <>
      <IconButton label={label} icon={EllipsisHorizontalIcon} look={look} onPress={open} />
      {shown && <MenuSheet label={label} items={shown} onClose={() => setShown(null)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  items: { borderRadius: RADIUS.card, backgroundColor: colors.field },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  label: { flex: 1 },
}));
