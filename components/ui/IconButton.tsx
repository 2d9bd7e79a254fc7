import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZE } from '@/constants/layout';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import { Floating } from './Floating';
import type { Icon } from './Icon';
import { Press } from './Press';

interface Props {
  readonly label: string;
  readonly icon: Icon;
  readonly look?: 'tonal' | 'filled' | 'floating' | 'bare';
  readonly size?: 'touch' | 'glove';
  onPress(): void;
}

export function IconButton(props: Props): ReactElement {
  const { label, icon: Glyph, look = 'tonal', size = 'touch', onPress } = props;
  const styles = useStyles();
  const colors = useColors();
  const side = SIZE[size];
  const circle = [styles.circle, { width: side, height: side, borderRadius: side / 2 }];
  const ink = look === 'filled' ? colors.onFill : colors.tint;
  const glyph = <Glyph size={size === 'glove' ? SIZE.largeIcon : SIZE.icon} color={ink} />;
  return (
    <Press label={label} onPress={onPress}>
      {look === 'floating' ? (
        <Floating radius={side / 2} style={circle}>
          {glyph}
        </Floating>
      ) : (
        <View style={[circle, look !== 'bare' && styles[look]]}>{glyph}</View>
      )}
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.fill },
  tonal: { backgroundColor: colors.highlight },
}));
