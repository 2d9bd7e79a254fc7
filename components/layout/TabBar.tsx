import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { CountBadge } from '@/components/ui/CountBadge';
import { FittedText } from '@/components/ui/FittedText';
import { Floating } from '@/components/ui/Floating';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { SPRING } from '@/constants/motion';
import { useEdges } from '@/lib/hooks/useEdges';
import { useOnwardSign } from '@/lib/hooks/useLanguage';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

interface Props extends BottomTabBarProps {
  /** Floats above the tabs, on every one of them. */
  readonly accessory: ReactNode;
}

const RIM = SPACE.xs;

/** Screens learn how much it covers from `useBottomTabBarHeight`. */
export function TabBar({ state, descriptors, navigation, accessory }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const edges = useEdges();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const [pillWidth, setPillWidth] = useState(2 * RIM);
  const tabWidth = (pillWidth - 2 * RIM) / state.routes.length;
  const shift = state.index * tabWidth * useOnwardSign();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(shift, SPRING.move) }],
  }));

  return (
    <View
      style={[styles.dock, { paddingBottom: edges.bottom }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <FittedText>{accessory}</FittedText>
      <Floating
        role="tablist"
        radius={SIZE.tabBar / 2}
        style={styles.pill}
        onLayout={({ nativeEvent }) => setPillWidth(nativeEvent.layout.width || pillWidth)}
      >
        <Animated.View style={[styles.highlight, { width: tabWidth }, sliding]} />
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options ?? {};
          const { title = route.name, tabBarIcon, tabBarBadge } = options;
          const focused = index === state.index;
          const ink = focused ? 'tint' : 'secondText';
          return (
            <Press
              key={route.key}
              label={options.tabBarAccessibilityLabel ?? title}
              role="tab"
              aria-selected={focused}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
            >
              <View>
                {tabBarIcon?.({ focused, color: colors[ink], size: SIZE.tabIcon })}
                {tabBarBadge !== undefined && <CountBadge count={tabBarBadge} />}
              </View>
              <Text
                type="tiny"
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            </Press>
          );
        })}
      </Floating>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    start: SPACE.lg,
    end: SPACE.lg,
    bottom: 0,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  pill: { flexDirection: 'row', height: SIZE.tabBar, padding: RIM },
  highlight: {
    position: 'absolute',
    start: RIM,
    top: RIM,
    bottom: RIM,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlight,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.hair },
}));
