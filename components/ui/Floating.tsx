import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { raised, useColors } from '@/lib/hooks/useTheme';

interface Props extends ViewProps {
  readonly radius?: number;
}

const SEE_THROUGH = Platform.OS === 'ios';
const HAS_GLASS = SEE_THROUGH && isLiquidGlassAvailable() && isGlassEffectAPIAvailable();

/** A surface above the content. Never fade it: glass stops drawing at zero opacity. */
export function Floating({ radius = RADIUS.card, style, children, ...rest }: Props): ReactElement {
  const colors = useColors();
  const backdrop = [styles.backdrop, { borderRadius: radius }];
  const backgroundColor = SEE_THROUGH ? undefined : colors.floating;
  return (
    <View style={[raised(colors), { borderRadius: radius, backgroundColor }, style]} {...rest}>
      {HAS_GLASS && <GlassView style={backdrop} />}
      {SEE_THROUGH && !HAS_GLASS && (
        <BlurView tint="systemThickMaterial" intensity={100} style={backdrop} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
