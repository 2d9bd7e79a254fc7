import type { ReactElement } from 'react';

import { FittedText } from '@/components/ui/FittedText';
import type { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { OPACITY, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles, useColors, useIsRoomy } from '@/lib/hooks/useTheme';

interface Props {
  readonly title: string;
  readonly label?: string;
  readonly icon: Icon;
  readonly disabled: boolean;
  onPress(): void;
}

export function SourceTile({ title, label, icon: Glyph, disabled, onPress }: Props): ReactElement {
  const styles = useStyles();
  // Short of room, a long word takes what the short ones leave.
  const flexBasis = useIsRoomy() ? 0 : 'auto';
  return (
    <Press
      label={label ?? title}
      disabled={disabled}
      style={[styles.tile, { flexBasis }, disabled && styles.disabled]}
      onPress={onPress}
    >
      <Glyph size={SIZE.icon} color={useColors().tint} />
      <FittedText>
        <Text type="smallLabel" color="tint" centred>
          {title}
        </Text>
      </FittedText>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.hair,
    minHeight: SIZE.glove,
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.tintWash,
  },
  disabled: { opacity: OPACITY.disabled },
}));
