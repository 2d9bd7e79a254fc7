import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { WELCOME_SCENES, WelcomePicture } from '@/components/brand/WelcomePicture';
import { Intro } from '@/components/layout/Intro';
import { useSwipedPage } from '@/components/layout/useSwipedPage';
import { Dashes } from '@/components/ui/Dashes';
import { RADIUS, SPACE } from '@/constants/layout';
import { useScheme } from '@/lib/hooks/useTheme';

const LEAST_PICTURE_HEIGHT = 140;

export function WelcomeTour(): ReactElement {
  const { t } = useTranslation('auth');
  const scheme = useScheme();
  const [width, setWidth] = useState(0);
  const [page, followScroll] = useSwipedPage(WELCOME_SCENES.length, width);
  return (
    <View
      style={styles.tour}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={followScroll}
      >
        {width > 0 &&
          WELCOME_SCENES.map((scene) => (
            <View key={scene} style={[styles.page, { width }]}>
              <View style={styles.frame}>
                <View style={StyleSheet.absoluteFill}>
                  <WelcomePicture scene={scene} scheme={scheme} />
                </View>
              </View>
              <Intro {...t(`tour.${scene}`, { returnObjects: true })} centred />
            </View>
          ))}
      </ScrollView>
      <Dashes count={WELCOME_SCENES.length} index={page} />
    </View>
  );
}

const styles = StyleSheet.create({
  tour: { flexGrow: 1, gap: SPACE.xl, marginHorizontal: -SPACE.xl },
  page: { flexGrow: 1, gap: SPACE.xl, paddingHorizontal: SPACE.xl },
  frame: {
    flexGrow: 1,
    minHeight: LEAST_PICTURE_HEIGHT,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
});
